import {useMemo, useState} from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {colors, radii} from '~/common/theme';
import {useChordInSight} from '~/common/useChordInSight';
import {useLatestCallback} from '~/common/useLatestCallback';
import {useScreenSize} from '~/common/useScreenSize';
import {Slots} from '../basics/Slots';
import {Body} from '../basics/Text';
import {tileProps} from '../tile/tileProps';
import {useTileScale} from '../tile/useTileScale';
import {ADD_WIDTH, LaneFrame} from './LaneFrame';
import {layOutLane, shiftDuringDrag, TILE_GAP, tileHeight} from './laneLayout';
import {LaneTile} from './LaneTile';
import {LiftedTile} from './LiftedTile';
import {MelodyStrip, STRIP_HEIGHT} from './MelodyStrip';
import {useLaneScroll} from './useLaneScroll';
import {useTileDrag} from './useTileDrag';

export const useLaneHeight = project =>
  tileHeight(useTileScale()) + (project.melody.length > 0 ? STRIP_HEIGHT + TILE_GAP : 0);

// `onPress` and `menuItemsOf` take a chord's id, and `onMove` also the places that it moves by.
// A new `spotlight` ({index}) is scrolled into sight.
export function ChordLane(props) {
  const {project, timeline, spotlight, symbolStyle, selectedIndex, soundingIndex} = props;
  const {onPress, onMove, onAdd, menuItemsOf} = props;
  const {chords, melody} = project;
  const {t} = useTranslation();

  const screen = useScreenSize();
  const scale = useTileScale();
  const height = useLaneHeight(project);
  const [laneWidth, setLaneWidth] = useState(screen.width - 2 * screen.gutter - ADD_WIDTH);
  const layout = useMemo(
    () => layOutLane(chords, timeline.totalBeats, laneWidth),
    [chords, laneWidth, timeline.totalBeats],
  );
  const {scrollRef, scroller, drawnOf} = useLaneScroll(laneWidth);
  const {gesture, press, drag, fingerX, lockRef} = useTileDrag({
    layout,
    laneWidth,
    scroller,
    onMove: (from, to) => onMove(chords[from].id, to - from),
    onPress,
  });

  // A drag scrolls the lane itself, and a late event would set it back.
  const onScroll = useLatestCallback(event => drag || scroller.onScroll(event));
  useChordInSight({selectedIndex, soundingIndex, spotlight}, index => {
    if (layout.slots[index] && !drag) scroller.reveal(layout.slots[index], layout.width);
  });

  const drawn = drawnOf(layout.width);
  const faceOf = index => tileProps(chords[index], timeline.chords[index], symbolStyle);
  const tiles = layout.slots.map(({left, width}, index) => {
    const shift = drag && shiftDuringDrag(layout.slots, index, drag);
    const isLifted = index === drag?.from;
    // A browser ends the touch if the element under the finger goes away.
    const isDrawn = isLifted || (left + shift + width > drawn.from && left + shift < drawn.to);
    return (
      isDrawn && (
        <LaneTile
          key={chords[index].id}
          id={chords[index].id}
          {...faceOf(index)}
          {...{left, width, shift, isLifted, scale, menuItemsOf}}
          onPress={press}
          isSelected={index === selectedIndex}
          isSounding={index === soundingIndex}
        />
      )
    );
  });

  const hint = chords.length === 0 && (
    <EmptyHint $scale={scale}>
      <Body maxFontSizeMultiplier={scale}>{t('editor.emptyLane')}</Body>
    </EmptyHint>
  );
  const lifted = drag && (
    <LiftedTile
      {...faceOf(drag.from)}
      scale={scale}
      grip={drag.grip}
      width={layout.slots[drag.from].width}
    />
  );

  return (
    <Slots
      tiles={
        <View style={{width: layout.width}}>
          {melody.length > 0 && <MelodyStrip {...{melody, layout, drawn}} />}
          {tiles.filter(Boolean)}
        </View>
      }
      hint={hint}
      lifted={lifted}>
      <LaneFrame
        {...{height, scale, gesture, fingerX, lockRef, onAdd, onScroll}}
        ref={scrollRef}
        onWidth={setLaneWidth}
        onContentSizeChange={scroller.onContentSizeChange}
      />
    </Slots>
  );
}

const EmptyHint = styled.View`
  position: absolute;
  left: 0;
  right: 4px;
  bottom: 0;
  align-items: center;
  justify-content: center;
  height: ${props => tileHeight(props.$scale)}px;
  padding: ${TILE_GAP}px;
  border: 2px dashed ${colors.line};
  border-radius: ${radii.control}px;
`;
