import {memo} from 'react';
import {colors, fonts} from '~/common/theme';
import {units, UNITS_PER_SPACE} from '~/music/notation/ink';
import {TEXT_SIZE} from '~/music/notation/metrics';
import {Path, Svg, Text} from './svg';

const Label = ({label: {text, x, y}, size, ...style}) => (
  <Text x={units(x)} y={units(y)} fontSize={units(size)} {...style}>
    {text}
  </Text>
);

// Paints one drawn system (see drawSystem): three paths and its text.
export const System = memo(function System({drawing, scale, left, top}) {
  const {lines, opening, ink, symbols, barNumber} = drawing;
  const width = Math.ceil(drawing.width * scale);
  const height = drawing.height * scale;
  const unitsPerPixel = UNITS_PER_SPACE / scale;
  // Half a pixel down, each staff line fills one row of pixels instead of blurring over two.
  const viewBox = [0, -0.5, width, height].map(pixels => pixels * unitsPerPixel).join(' ');
  return (
    <Svg width={width} height={height} viewBox={viewBox} style={{position: 'absolute', left, top}}>
      <Path d={lines} fill={colors.textMuted} />
      <Path d={opening} fill={colors.ink} />
      <Path d={ink} fill={colors.ink} />
      {symbols.map((symbol, index) => (
        <Label
          key={index}
          label={symbol}
          size={TEXT_SIZE.symbol}
          fontFamily={fonts.symbols}
          fill={colors.ink}
        />
      ))}
      {barNumber && (
        <Label
          label={barNumber}
          size={TEXT_SIZE.barNumber}
          fontFamily={fonts.regular}
          fill={colors.textMuted}
        />
      )}
    </Svg>
  );
});
