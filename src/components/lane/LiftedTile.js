import {memo} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {radii, shadows} from '~/common/theme';
import {Slot} from '../basics/Slots';
import {ChordTile} from '../tile/ChordTile';
import {TILE_GAP, tileHeight} from './laneLayout';

const CARRIER = {position: 'absolute', left: 0, bottom: 8, pointerEvents: 'none'};
const LIFTED = {borderRadius: radii.control, boxShadow: shadows.raised};

// Carries the `lifted` slot under the finger. It stays mounted, which makes a drop cheaper.
export const Carrier = memo(function Carrier({fingerX}) {
  const following = useAnimatedStyle(() => ({transform: [{translateX: fingerX.get()}]}));
  return (
    <Animated.View aria-hidden style={[CARRIER, following]}>
      <Slot name="lifted" />
    </Animated.View>
  );
});

// The copy of a dragged tile, held at `grip`.
export function LiftedTile({grip, width, ...face}) {
  const size = {width: width - TILE_GAP, height: tileHeight(face.scale)};
  return (
    <View style={[LIFTED, size, {left: -grip}]}>
      <ChordTile {...face} width={size.width} isSelected />
    </View>
  );
}
