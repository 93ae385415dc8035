import {StyleSheet, unstable_createElement as createElement} from 'react-native-web';
import './Span.css';

const CUT = {maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis'};
const LINES = StyleSheet.create({
  one: {...CUT, whiteSpace: 'nowrap'},
  several: {...CUT, display: '-webkit-box', WebkitBoxOrient: 'vertical'},
});

const atMost = lines => (lines === 1 ? LINES.one : [LINES.several, {WebkitLineClamp: lines}]);

// Text for a browser. react-native-web's Text wraps each string in two providers and a touch
// responder, which is most of the cost of a sheet full of chords.
export function Span({numberOfLines, allowFontScaling, maxFontSizeMultiplier, style, ...rest}) {
  return createElement('span', {...rest, style: [numberOfLines && atMost(numberOfLines), style]});
}
