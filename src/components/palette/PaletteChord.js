import {memo} from 'react';
import styled from 'styled-components/native';
import {fitFontSize} from '~/common/fitText';
import {colors, functionColors, radii} from '~/common/theme';
import {chordSymbol} from '~/music/theory/describe';
import {Symbols} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

export const BEST_FIT_LEGEND_ID = 'best-fit-legend';

export const PaletteChord = memo(function PaletteChord(props) {
  const {chord, symbolStyle, layout, isPicked, bestFitHint, onPick} = props;
  const {chipWidth: width, scale} = layout;
  const symbol = chordSymbol(chord.spelling, symbolStyle);
  const color = isPicked ? colors.onPrimary : colors.ink;
  const backgroundColor = isPicked ? colors.primaryDeep : functionColors[chord.function].fill;
  const line = (text, largest) => (
    <Symbols
      allowFontScaling={false}
      style={{
        color,
        fontSize: fitFontSize(text, width - 8, largest * scale),
        lineHeight: 18 * scale,
      }}>
      {text}
    </Symbols>
  );
  return (
    <Chip
      label={symbol}
      aria-pressed={isPicked}
      accessibilityState={{selected: isPicked}}
      aria-describedby={bestFitHint ? BEST_FIT_LEGEND_ID : undefined}
      accessibilityHint={bestFitHint}
      style={{width, backgroundColor}}
      onPress={() => onPick(chord)}>
      {line(symbol, 16)}
      {line(chord.romanNumeral, 12)}
      {bestFitHint && <CornerStar allowFontScaling={false}>★</CornerStar>}
    </Chip>
  );
});

const Chip = styled(Touchable)`
  align-items: center;
  justify-content: center;
  padding: 6px 0;
  border-radius: ${radii.menu}px;
`;

export const Star = styled(Symbols)`
  width: 16px;
  overflow: hidden;
  border-radius: 8px;
  background-color: ${colors.primaryStrong};
  font-size: 10px;
  line-height: 16px;
  text-align: center;
  color: ${colors.onPrimary};
`;

const CornerStar = styled(Star)`
  position: absolute;
  top: -6px;
  right: -5px;
`;
