import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {colors} from '~/common/theme';
import {degreeAt} from '~/music/theory/modes';
import {pitchClass} from '~/music/theory/pitch';
import {BAR_WIDTH, OCTAVE_HEIGHT, pitchAt, ROW_HEIGHT, STEP_WIDTH, xOfBeat} from './geometry';

const multiples = (step, limit) =>
  Array.from({length: Math.ceil(limit / step)}, (_, index) => index * step);

// The grid repeats every bar and octave, so one picture that much larger than the view serves
// every scroll. A picture of all 16 bars would pass Android's limit on the size of a bitmap.
export const Grid = memo(function Grid({viewWidth, viewHeight, tonic, mode}) {
  const width = viewWidth + BAR_WIDTH;
  const height = viewHeight + OCTAVE_HEIGHT;
  const rows = multiples(ROW_HEIGHT, height);

  const bands = isTinted =>
    rows
      .filter(y => isTinted(pitchClass(pitchAt(y) - tonic)))
      .map(y => `M0 ${y}h${width}v${ROW_HEIGHT}H0z`)
      .join('');
  const uprights = step =>
    multiples(step, width)
      .map(x => `M${x + 0.5} 0v${height}`)
      .join('');
  const rowLines = rows.map(y => `M0 ${y + 0.5}h${width}`).join('');

  return (
    <Svg width={width} height={height}>
      <Path d={bands(step => degreeAt(mode, step))} fill={colors.primary} fillOpacity={0.09} />
      <Path d={bands(step => step === 0)} fill={colors.primary} fillOpacity={0.12} />
      <Path d={rowLines + uprights(STEP_WIDTH)} stroke={colors.ink} strokeOpacity={0.06} />
      <Path d={uprights(xOfBeat(1))} stroke={colors.ink} strokeOpacity={0.16} />
      <Path d={uprights(BAR_WIDTH)} stroke={colors.ink} strokeOpacity={0.5} />
    </Svg>
  );
});
