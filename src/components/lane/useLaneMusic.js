import {useDeferredValue, useMemo} from 'react';

const keyAndLength = ({project: {tonic, mode, chords}, timeline}) =>
  `${tonic} ${mode} ${chords.length} ${timeline.totalBeats}`;

// The {project, timeline, spotlight} to draw. A new key rewrites the tiles, and a new length moves
// them. Then the staff is painted first, and the lane follows.
export function useLaneMusic({project, timeline, spotlight}) {
  const latest = useMemo(() => ({project, timeline, spotlight}), [project, timeline, spotlight]);
  const earlier = useDeferredValue(latest);
  return keyAndLength(earlier) === keyAndLength(latest) ? latest : earlier;
}
