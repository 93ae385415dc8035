import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import Svg, {Text} from 'react-native-svg';
import '~/common/i18n';
import {buildTimeline} from '~/music/timeline';
import {makeProject} from '../../../tests/support/seededProjects';
import {Staff} from './Staff';

const TWO_FIVE_ONE = [
  {root: 2, quality: 'm7'},
  {root: 7, quality: '7'},
  {root: 0, quality: 'maj7'},
];
const LONGEST = Array.from({length: 64}, (_, index) => ({
  root: index === 63 ? 7 : 0,
  quality: 'maj',
  durationBeats: 16,
}));

function show(chords, props) {
  const timeline = buildTimeline(makeProject({chords}));
  const staff = more => <Staff timeline={timeline} symbolStyle="text" {...props} {...more} />;
  render(staff());
  const layout = {width: 760, height: 400};
  fireEvent(screen.getByTestId('staff'), 'layout', {nativeEvent: {layout}});
  fireEvent(screen.getByTestId('staff'), 'contentSizeChange', layout.width, 1);
  return more => screen.rerender(staff(more));
}

const texts = () => screen.UNSAFE_queryAllByType(Text).map(text => text.props.children);

beforeEach(() => ScrollView.prototype.scrollTo.mockClear());

test('shows and reads out the chord symbols in the chosen style', () => {
  show(TWO_FIVE_ONE, {symbolStyle: 'jazz'});
  expect(texts()).toEqual(['D−7', 'G7', 'CΔ7']);
  expect(screen.getByRole('img', {name: 'Staff with the chords D−7, G7, CΔ7'})).toBeTruthy();
});

test('an empty project has an empty staff', () => {
  show([]);
  expect(screen.getByRole('img', {name: 'Empty staff'})).toBeTruthy();
  expect(screen.UNSAFE_getAllByType(Svg)).toHaveLength(1);
});

test('marks the selected and the sounding chord apart, without scrolling to what is in sight', () => {
  const update = show(TWO_FIVE_ONE, {selectedIndex: 0, soundingIndex: null});
  expect(screen.queryByTestId('staff-sounding')).toBeNull();
  update({soundingIndex: 1});
  expect(screen.getByTestId('staff-sounding')).toBeTruthy();
  expect(screen.getByTestId('staff-selected')).toBeTruthy();
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('draws only what is in sight, and follows the sounding chord', () => {
  const update = show(LONGEST);
  expect(texts()).not.toContain('G');
  update({soundingIndex: 63});
  const [[{y}]] = ScrollView.prototype.scrollTo.mock.calls;
  fireEvent.scroll(screen.getByTestId('staff'), {nativeEvent: {contentOffset: {y}}});
  expect(texts()).toContain('G');
  expect(screen.UNSAFE_getAllByType(Svg).length).toBeLessThanOrEqual(4);
});
