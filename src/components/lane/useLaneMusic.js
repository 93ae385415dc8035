import {useDeferredValue, useMemo} from 'react';

// The {project, timeline} to draw. A new tonic changes every tile, and so does undoing Clear. Then
// the staff is painted first, and the lane follows.
export function useLaneMusic({project, timeline}) {
  const latest = useMemo(() => ({project, timeline}), [project, timeline]);
  const earlier = useDeferredValue(latest);
  const isAllNew = earlier.project.tonic !== project.tonic || earlier.project.chords.length === 0;
  return isAllNew ? earlier : latest;
}
