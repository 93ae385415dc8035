import {divideBetweenStaves} from './grandStaff.js';

test.each([
  ['a close chord stays in one hand', [36], [55, 60, 64]],
  ['a wide chord divides near middle C', [43, 50, 55], [62, 71]],
  ['the right hand takes what the left cannot reach', [43, 50, 55], [59, 65, 67]],
  ['a low chord still gives the treble staff what it can hold', [36, 52], [55, 59]],
  ['a very low chord leaves the treble staff to rest', [36, 43, 48, 52], []],
])('%s', (_, left, right) => {
  const pitches = [...left, ...right].map(midi => ({midi}));
  const {treble, bass} = divideBetweenStaves([{pitches}]);
  const midis = voice => voice.map(event => event.pitches.map(({midi}) => midi));
  expect(midis(bass)).toEqual([left]);
  expect(midis(treble)).toEqual(right.length ? [right] : []);
});
