import {memo, useCallback, useEffect, useMemo, useRef} from 'react';
import {FlatList, View} from 'react-native';
import styled from 'styled-components/native';
import {ChordTile} from '~/components/tile/ChordTile';
import {tileProps} from '~/components/tile/tileProps';
import {useTileScale} from '~/components/tile/useTileScale';
import {BEATS_PER_BAR} from '~/music/limits';

const GAP = 8;
const TILE_HEIGHT = 96;
const NARROWEST_TILE = 104;
// Part of a third row shows that there is more to scroll to.
const MOST_ROWS = 2.35;

function beatsPerRow(chords, totalBeats, width) {
  const shortest = Math.min(...chords.map(chord => chord.durationBeats));
  const fits = bars => (width * shortest) / (bars * BEATS_PER_BAR) >= NARROWEST_TILE;
  return Math.min(totalBeats, ([4, 2].find(fits) ?? 1) * BEATS_PER_BAR);
}

// The candidate as a chord chart, in rows of whole bars.
export function CandidateTiles({chords, timeline, symbolStyle, soundingIndex, width, onPress}) {
  const scale = useTileScale();
  const rowHeight = Math.ceil(TILE_HEIGHT * scale) + GAP;
  const rowBeats = beatsPerRow(chords, timeline.totalBeats, width / scale);
  const rows = useMemo(
    () =>
      Array.from({length: Math.ceil(timeline.totalBeats / rowBeats)}, (_, row) =>
        chords.filter(chord => Math.floor(chord.startBeat / rowBeats) === row),
      ),
    [chords, rowBeats, timeline.totalBeats],
  );

  const list = useRef(null);
  const soundingRow = rows.findIndex(row => row.includes(chords[soundingIndex]));
  useEffect(() => {
    if (soundingRow >= 0) list.current.scrollToIndex({index: soundingRow});
  }, [soundingRow]);

  const renderRow = ({item: row}) => (
    <ChartRow style={{height: rowHeight}}>
      {row.map(chord => (
        <Tile
          key={chord.index}
          index={chord.index}
          {...tileProps(chord, timeline.chords[chord.index], symbolStyle)}
          tag={chord.tag}
          scale={scale}
          width={Math.floor(((width + GAP) * chord.durationBeats) / rowBeats) - GAP}
          isSounding={chord.index === soundingIndex}
          onPress={onPress}
        />
      ))}
    </ChartRow>
  );

  return (
    <View style={{height: Math.min(rows.length, MOST_ROWS) * rowHeight}}>
      <FlatList
        ref={list}
        data={rows}
        renderItem={renderRow}
        getItemLayout={(_, index) => ({index, length: rowHeight, offset: index * rowHeight})}
        initialNumToRender={Math.ceil(MOST_ROWS)}
        windowSize={2}
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}

const Tile = memo(function Tile({index, onPress, ...face}) {
  const press = useCallback(() => onPress(index), [index, onPress]);
  return (
    <View testID="chord-tile" style={{width: face.width}}>
      <ChordTile {...face} onPress={press} />
    </View>
  );
});

const ChartRow = styled.View`
  flex-direction: row;
  gap: ${GAP}px;
  padding-bottom: ${GAP}px;
`;
