import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {radii, shadows} from '~/common/theme';
import {ChordTile} from '../tile/ChordTile';
import {TILE_GAP, tileHeight} from './laneLayout';

const LIFTED = {
  position: 'absolute',
  left: 0,
  bottom: 8,
  borderRadius: radii.control,
  boxShadow: shadows.raised,
  pointerEvents: 'none',
};

// The copy of a dragged tile that follows the finger.
export function LiftedTile({fingerX, grip, width, ...face}) {
  const following = useAnimatedStyle(() => ({transform: [{translateX: fingerX.get() - grip}]}));
  return (
    <Animated.View
      aria-hidden
      style={[LIFTED, {width: width - TILE_GAP, height: tileHeight(face.scale)}, following]}>
      <ChordTile {...face} width={width - TILE_GAP} isSelected />
    </Animated.View>
  );
}
