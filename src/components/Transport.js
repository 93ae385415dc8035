import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faRepeat} from '@fortawesome/free-solid-svg-icons/faRepeat';
import {faStop} from '@fortawesome/free-solid-svg-icons/faStop';
import {memo} from 'react';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {colors, sizes, space} from '~/common/theme';
import {IconButton} from './basics/IconButton';
import {Row} from './basics/Layout';

// FontAwesome's free set has no metronome; this is one in its format.
const METRONOME = {
  prefix: 'fas',
  iconName: 'metronome',
  icon: [
    512,
    512,
    [],
    '',
    'M184 0h144l38 152-46 58-36-154h-56L150 368h74L436 92l44 34-186 242h68l-16-64 46-58 64 266H56z',
  ],
};

export const Transport = ({playback: {soundingIndex, ...controls}, disabled = false}) => (
  <Buttons {...controls} disabled={disabled} />
);

const Buttons = memo(function Buttons(props) {
  const {isPlaying, togglePlay, loop, toggleLoop, metronome, toggleMetronome, disabled} = props;
  const {t} = useTranslation();
  const toggle = (name, icon, isOn, onPress) => (
    <Toggle
      role="switch"
      aria-checked={isOn}
      label={t(`music.${name}`)}
      icon={icon}
      color={isOn ? colors.primaryDeep : colors.text}
      onPress={onPress}
      $isOn={isOn}
    />
  );
  return (
    <Bar>
      <Play
        label={t(isPlaying ? 'music.stop' : 'music.play')}
        icon={isPlaying ? faStop : faPlay}
        color={colors.onPrimary}
        disabled={disabled && !isPlaying}
        onPress={togglePlay}
      />
      {toggle('loop', faRepeat, loop, toggleLoop)}
      {toggle('metronome', METRONOME, metronome, toggleMetronome)}
    </Bar>
  );
});

const Bar = styled(Row)`
  gap: ${space.tight}px;
`;

const Play = styled(IconButton)`
  width: ${sizes.play}px;
  height: ${sizes.play}px;
  background-color: ${colors.primary};
`;

const Toggle = styled(IconButton)`
  border: 2px solid ${props => (props.$isOn ? colors.primary : 'transparent')};
  background-color: ${props => (props.$isOn ? colors.primarySoft : 'transparent')};
`;
