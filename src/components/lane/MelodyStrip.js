import Svg, {Path, Rect} from 'react-native-svg';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {colors, radii} from '~/common/theme';
import {endBeat} from '~/music/time';
import {TILE_GAP} from './laneLayout';

export const STRIP_HEIGHT = 56;

const NOTE_HEIGHT = 5;
const MARGIN = 8;
const NARROWEST_RANGE = 8;

// The tune's outline above the tiles that it sounds over. Only the `drawn` stretch exists.
export function MelodyStrip({melody, layout, drawn}) {
  const {t} = useTranslation();
  const from = Math.max(0, drawn.from);
  const width = Math.max(0, Math.min(drawn.to, layout.width - TILE_GAP) - from);

  const pitches = melody.map(note => note.pitch);
  const [lowest, highest] = [Math.min(...pitches), Math.max(...pitches)];
  const rowHeight = (STRIP_HEIGHT - 2 * MARGIN) / Math.max(NARROWEST_RANGE, highest - lowest);
  const strokes = melody.map(note => {
    const left = layout.xOfBeat(note.startBeat) - from + NOTE_HEIGHT / 2;
    const right = layout.xOfBeat(endBeat(note)) - from - NOTE_HEIGHT / 2 - 1;
    if (right < 0 || left > width) return '';
    const y = STRIP_HEIGHT / 2 - (note.pitch - (lowest + highest) / 2) * rowHeight;
    return `M${left.toFixed(1)} ${y.toFixed(1)}H${Math.max(left, right).toFixed(1)}`;
  });

  return (
    <Strip accessible role="img" aria-label={t('editor.melodyLane')} style={{left: from}}>
      <Svg width={width} height={STRIP_HEIGHT}>
        <Rect width={width} height={STRIP_HEIGHT} rx={radii.menu / 2} fill={colors.field} />
        <Path
          d={strokes.join('')}
          stroke={colors.primary}
          strokeWidth={NOTE_HEIGHT}
          strokeLinecap="round"
        />
      </Svg>
    </Strip>
  );
}

const Strip = styled.View`
  position: absolute;
  top: 0;
`;
