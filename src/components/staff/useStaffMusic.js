import {useDeferredValue, useMemo} from 'react';
import {useProgressWhile} from '~/common/progress';

const MOST_NOTES_AT_ONCE = 64;

// The {timeline, spotlight} to draw. A busy melody can take longer to engrave than a tap should
// wait, so progress is painted first.
export function useStaffMusic({timeline, spotlight}) {
  const latest = useMemo(() => ({timeline, spotlight}), [timeline, spotlight]);
  const earlier = useDeferredValue(latest);
  const isBehind = timeline.melody.length > MOST_NOTES_AT_ONCE && earlier.timeline !== timeline;
  useProgressWhile(isBehind);
  return isBehind ? earlier : latest;
}
