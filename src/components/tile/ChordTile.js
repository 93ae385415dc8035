import {memo} from 'react';
import styled from 'styled-components/native';
import {fitFontSize} from '~/common/fitText';
import {useTranslation} from '~/common/i18n';
import {colors, fontSizes, functionColors, radii} from '~/common/theme';
import {Caption, Strong, Symbols} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

const INSET = 8;
const BORDER = 2;

// Fills its parent. Its symbol and numeral are fitted to `width`, and enlarged by `scale` at most.
export const ChordTile = memo(function ChordTile(props) {
  const {symbol, numeral, harmonicFunction, hasWarning, tag, width, isSelected, isSounding} = props;
  const {scale, onPress} = props;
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
  const line = (text, size, height) => (
    <Symbols
      allowFontScaling={false}
      style={{fontSize: fitFontSize(text, room, size * scale), lineHeight: height * scale}}>
      {text}
    </Symbols>
  );
  return (
    <Face
      label={label.filter(Boolean).join(', ')}
      style={{backgroundColor: fill, borderColor: isSelected ? colors.primaryDeep : edge}}
      onPress={onPress}>
      {line(symbol, 26, 34)}
      {line(numeral, 14, 18)}
      <Foot>
        <Letter maxFontSizeMultiplier={scale} style={{minWidth: 22 * scale, backgroundColor: edge}}>
          {t(`music.functionLetters.${harmonicFunction}`)}
        </Letter>
        {tag && (
          <Tag maxFontSizeMultiplier={scale} numberOfLines={2}>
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

const Foot = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 5px;
  min-height: 30px;
  margin: auto -6px 0 0;
`;

const Badge = styled(Strong)`
  overflow: hidden;
  font-size: ${fontSizes.caption}px;
  text-align: center;
  color: ${colors.ink};
`;

const Letter = styled(Badge)`
  line-height: 22px;
  border-radius: 22px;
`;

// On the corner, where it leaves the widest symbol whole.
const Warning = styled(Badge)`
  position: absolute;
  top: -7px;
  right: -6px;
  width: 16px;
  line-height: 16px;
  border-radius: 8px;
  background-color: ${colors.banner};
`;

const Tag = styled(Caption)`
  flex: 1;
  line-height: 13px;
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
