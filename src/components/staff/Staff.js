import {memo, useMemo} from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {useTranslation} from '~/common/i18n';
import {useAfterPaint} from '~/common/useAfterPaint';
import {useChordInSight} from '~/common/useChordInSight';
import {drawSystem} from '~/music/notation/drawSystem';
import {extentOf, layOutPage, systemsBetween, systemTop} from '~/music/notation/layOutPage';
import {measureScore} from '~/music/notation/measureScore';
import {chordSymbol} from '~/music/theory/describe';
import {Slot, Slots} from '../basics/Slots';
import {Highlight} from './Highlight';
import {System} from './System';
import {SCROLL_STEP, useViewport} from './useViewport';

// Below this, the staff is hidden or still being measured.
const SMALLEST_SIDE = 24;

function describe(t, {chords, melody}, symbolStyle) {
  const symbols = chords.map(({spelling}) => chordSymbol(spelling, symbolStyle)).join(', ');
  if (melody.length > 0) return t(symbols ? 'staff.melodyAndChords' : 'staff.melody', {symbols});
  return t(symbols ? 'staff.chords' : 'staff.empty', {symbols});
}

function systemsInSight(page, offset, height) {
  // After the music shrinks, the scroll position is out of date for a moment.
  const top = Math.min(offset, Math.max(0, page.height - height));
  return systemsBetween(page, top - SCROLL_STEP, top + height + SCROLL_STEP);
}

// A timeline as engraved music, filling its parent. The indexes are of the timeline's chords.
// A new `spotlight` ({index}) is scrolled into sight.
export const Staff = memo(function Staff(props) {
  const {timeline, symbolStyle, selectedIndex, soundingIndex, spotlight} = props;
  const {t} = useTranslation();
  const {width, height, offset, reveal, scrollProps} = useViewport();
  // What a screen reader says can wait until the notes are painted.
  const described = useAfterPaint(timeline);
  const label = useMemo(() => describe(t, described, symbolStyle), [t, described, symbolStyle]);
  const score = useMemo(() => measureScore(timeline, symbolStyle), [timeline, symbolStyle]);
  const page = useMemo(
    () => (Math.min(width, height) < SMALLEST_SIDE ? null : layOutPage(score, {width, height})),
    [score, width, height],
  );

  const selected = page && timeline.chords[selectedIndex];
  const sounding = page && timeline.chords[soundingIndex];
  useChordInSight({selectedIndex, soundingIndex, spotlight}, index => {
    if (page && timeline.chords[index]) reveal(extentOf(page, timeline.chords[index]));
  });

  const shown = page ? systemsInSight(page, offset, height) : [];
  const music = (
    <View style={{height: page?.height ?? 1}}>
      {selected && <Highlight page={page} shown={shown} chord={selected} />}
      {sounding && <Highlight page={page} shown={shown} chord={sounding} isSounding />}
      {shown.map(index => (
        <System
          key={index}
          drawing={drawSystem(page, index)}
          scale={page.scale}
          left={page.left}
          top={systemTop(page, index)}
        />
      ))}
    </View>
  );
  return (
    <Slots music={music}>
      <StaffFrame accessibilityLabel={label} {...scrollProps} />
    </Slots>
  );
});

const StaffFrame = memo(function StaffFrame(props) {
  return (
    <Scroller testID="staff" accessible role="img" tabIndex={0} nestedScrollEnabled {...props}>
      <Slot name="music" />
    </Scroller>
  );
});

const Scroller = styled.ScrollView`
  flex: 1;
`;
