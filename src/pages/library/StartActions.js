import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import {faMusic} from '@fortawesome/free-solid-svg-icons/faMusic';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {colors, radii, space} from '~/common/theme';
import {useScreenSize} from '~/common/useScreenSize';
import {Button} from '~/components/basics/Button';
import {Icon} from '~/components/basics/Icon';
import {WrappingRow} from '~/components/basics/Layout';
import {Caption, Heading} from '~/components/basics/Text';
import {Touchable} from '~/components/basics/Touchable';

// `name` is both the string's key and the handler's in `starts`.
const STARTS = [
  {name: 'newProgression', icon: faPlus, look: 'solid'},
  {name: 'newHarmonization', icon: faMusic, look: 'soft'},
  {name: 'importFile', icon: faFileImport, look: 'soft'},
];

const CARD_LOOKS = {
  solid: {ground: colors.primaryStrong, ink: colors.onPrimary},
  soft: {ground: colors.primarySoft, ink: colors.primaryDeep},
};

const GROW = {flexGrow: 1};
const LEAST_HEIGHT_FOR_CARDS = 500;

export function StartButtons({starts, style}) {
  const {t} = useTranslation();
  return STARTS.map(({name, icon, look}) => (
    <Button
      key={name}
      icon={icon}
      look={look}
      label={t(`library.${name}`)}
      onPress={starts[name]}
      style={style}
    />
  ));
}

// Beside the list in landscape and above it in portrait. A phone has room for buttons only.
export function StartCards({starts}) {
  const {t} = useTranslation();
  const {isWide, isPhone, height} = useScreenSize();
  if (isPhone || (!isWide && height < LEAST_HEIGHT_FOR_CARDS)) {
    return (
      <Buttons>
        <StartButtons starts={starts} style={GROW} />
      </Buttons>
    );
  }
  return (
    <Cards $isWide={isWide}>
      {STARTS.map(({name, icon, look}) => {
        const {ground, ink} = CARD_LOOKS[look];
        const label = t(`library.${name}`);
        return (
          <Card key={name} label={label} onPress={starts[name]} $ground={ground} $isWide={isWide}>
            <Icon icon={icon} size={20} color={ink} />
            <CardTitle style={{color: ink}}>{label}</CardTitle>
            <Caption style={{color: ink}}>{t(`library.hints.${name}`)}</Caption>
          </Card>
        );
      })}
    </Cards>
  );
}

const Buttons = styled(WrappingRow)`
  gap: ${space.tight}px;
`;

const Cards = styled.View`
  flex-direction: ${props => (props.$isWide ? 'column' : 'row')};
  gap: ${space.gap}px;
  ${props => props.$isWide && 'width: 280px;'}
`;

const Card = styled(Touchable)`
  ${props => !props.$isWide && 'flex: 1;'}
  gap: 4px;
  padding: 20px;
  border-radius: ${radii.panel}px;
  background-color: ${props => props.$ground};
`;

const CardTitle = styled(Heading)`
  margin-top: ${space.gap}px;
`;
