import {useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {isOnRing, limit, valueAfterMove, valueAt} from './geometry';

// Moves `position` with the finger. Both callbacks get whole numbers.
export function useDialGesture(position, onTurn, onRelease) {
  const onRing = useSharedValue(false);
  return useMemo(() => {
    const turn = Gesture.Pan()
      .minDistance(3)
      .onBegin(touch => onRing.set(isOnRing(touch)))
      .onChange(move => {
        const before = position.get();
        const after = valueAfterMove(before, move, onRing.get());
        position.set(after);
        if (Math.round(after) !== Math.round(before)) scheduleOnRN(onTurn, Math.round(after));
      })
      .onEnd(() => scheduleOnRN(onRelease, Math.round(position.get())));
    const jump = Gesture.Tap().onEnd(touch => {
      if (isOnRing(touch)) scheduleOnRN(onRelease, Math.round(limit(valueAt(touch))));
    });
    return Gesture.Race(turn, jump);
  }, [onRelease, onRing, onTurn, position]);
}
