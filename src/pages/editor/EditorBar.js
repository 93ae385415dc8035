import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {memo} from 'react';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {keyName} from '~/common/keyName';
import {colors, radii, sizes, space} from '~/common/theme';
import {Field} from '~/components/basics/Field';
import {Icon} from '~/components/basics/Icon';
import {WrappingRow} from '~/components/basics/Layout';
import {Symbols} from '~/components/basics/Text';
import {Touchable} from '~/components/basics/Touchable';
import {TempoStepper} from '~/components/harmony/Steppers';
import {VoicingChoice} from '~/components/harmony/VoicingChoice';
import {Transport} from '~/components/Transport';

// The transport and the key, with tempo and voicing where there is room.
export function EditorBar({project, editor: {playback, timeline, actions}, hasSoundControls}) {
  const {t} = useTranslation();
  const key = keyName(t, project);
  return (
    <Bar>
      <Transport playback={playback} disabled={timeline.totalBeats === 0} />
      <Settings>
        <KeyButton
          caption={hasSoundControls ? t('editor.key') : null}
          label={hasSoundControls ? t('editor.keyButton', {key}) : `${key}, ${t('editor.setup')}`}
          text={hasSoundControls ? key : `${key} · ${project.tempo}`}
          onPress={actions.openSetup}
        />
        {hasSoundControls && <TempoStepper value={project.tempo} onChange={actions.changeTempo} />}
        {hasSoundControls && (
          <VoicingChoice value={project.voicing} onChange={actions.changeVoicing} />
        )}
      </Settings>
    </Bar>
  );
}

const KeyButton = memo(function KeyButton({caption, label, text, onPress}) {
  return (
    <Field label={caption} style={{flexShrink: 1}}>
      <Chip label={label} onPress={onPress}>
        <ChipText>{text}</ChipText>
        <Icon icon={faChevronDown} size={10} />
      </Chip>
    </Field>
  );
});

const Bar = styled.View`
  flex-direction: row;
  align-items: flex-end;
  gap: ${space.gap}px;
`;

const Settings = styled(WrappingRow)`
  flex: 1;
  justify-content: flex-end;
`;

const Chip = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.tight}px;
  min-height: ${sizes.touch}px;
  padding: 0 14px;
  border-radius: ${radii.control}px;
  background-color: ${colors.field};
`;

const ChipText = styled(Symbols)`
  flex-shrink: 1;
  color: ${colors.text};
`;
