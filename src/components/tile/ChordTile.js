import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {fitFontSize} from '~/common/fitText';
import {colors, fonts, fontSizes, functionColors, radii} from '~/common/theme';
import {Symbols} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

const INSET = 8;
const BORDER = 2;

// Fills its parent. Its text does not grow with the system's, since it is fitted to `width`.
export const ChordTile = memo(function ChordTile(props) {
  const {symbol, numeral, harmonicFunction, hasWarning, tag, width, isSelected, isSounding} = props;
  const {onPress, onLongPress, delayLongPress} = props;
  const {t} = useTranslation();
  const {edge, fill} = functionColors[harmonicFunction];
  const room = width - 2 * (INSET + BORDER);
  const tagName = tag && t(`music.tags.${tag}`);
  const label = [
    symbol,
    numeral,
    t(`music.functions.${harmonicFunction}`),
    tagName,
    hasWarning && t('editor.warning'),
  ];
  return (
    <Face
      label={label.filter(Boolean).join(', ')}
      style={{backgroundColor: fill, borderColor: isSelected ? colors.primaryDeep : edge}}
      {...{onPress, onLongPress, delayLongPress}}>
      <ChordName allowFontScaling={false} style={{fontSize: fitFontSize(symbol, room, 26)}}>
        {symbol}
      </ChordName>
      <Numeral allowFontScaling={false} style={{fontSize: fitFontSize(numeral, room, 14)}}>
        {numeral}
      </Numeral>
      <Foot>
        <Letter allowFontScaling={false} style={{backgroundColor: edge}}>
          {t(`music.functionLetters.${harmonicFunction}`)}
        </Letter>
        {tag && (
          <Tag allowFontScaling={false} numberOfLines={2}>
            {tagName}
          </Tag>
        )}
      </Foot>
      {hasWarning && <Warning allowFontScaling={false}>!</Warning>}
      {isSounding && <SoundingBar />}
    </Face>
  );
});

const Face = styled(Touchable)`
  flex: 1;
  padding: 4px ${INSET}px;
  border-width: ${BORDER}px;
  border-radius: ${radii.control}px;
  user-select: none;
`;

const ChordName = styled(Symbols)`
  line-height: 34px;
`;

const Numeral = styled(Symbols)`
  line-height: 18px;
`;

const Foot = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 5px;
  height: 30px;
  margin: auto -6px 0 0;
`;

const Badge = styled.Text`
  overflow: hidden;
  font-family: ${fonts.medium};
  font-size: ${fontSizes.caption}px;
  text-align: center;
  color: ${colors.ink};
`;

const Letter = styled(Badge)`
  width: 22px;
  line-height: 22px;
  border-radius: 11px;
`;

const Warning = styled(Badge)`
  position: absolute;
  top: 3px;
  right: 3px;
  width: 16px;
  line-height: 16px;
  border-radius: 8px;
  background-color: ${colors.banner};
`;

const Tag = styled.Text`
  flex: 1;
  line-height: 13px;
  font-family: ${fonts.regular};
  font-size: ${fontSizes.caption}px;
  color: ${colors.ink};
`;

const SoundingBar = styled.View`
  position: absolute;
  top: -2px;
  left: 12px;
  right: 12px;
  height: 6px;
  border-radius: 3px;
  background-color: ${colors.primaryDeep};
`;
