import {memo} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import styled from 'styled-components/native';
import {colors} from '~/common/theme';
import {Slot} from '~/components/basics/Slots';
import {BarNumbers, Keys} from './Edges';
import {BAR_WIDTH, KEYS_WIDTH, OCTAVE_HEIGHT, RULER_HEIGHT} from './geometry';
import {Grid} from './Grid';

function shift(x, y) {
  'worklet';
  return {transform: [{translateX: -x}, {translateY: -y}]};
}

// The ruler, the keys and the grid with its `notes` slot, scrolled by the shared values `x` and `y`.
export const Windows = memo(function Windows({x, y, width, height, bars, tonic, mode, pitchNames}) {
  const across = useAnimatedStyle(() => shift(x.get(), 0));
  const down = useAnimatedStyle(() => shift(0, y.get()));
  const both = useAnimatedStyle(() => shift(x.get(), y.get()));
  const repeating = useAnimatedStyle(() => shift(x.get() % BAR_WIDTH, y.get() % OCTAVE_HEIGHT));
  return (
    <>
      <Window style={{left: KEYS_WIDTH, width, height: RULER_HEIGHT}}>
        <Layer style={across}>
          <BarNumbers bars={bars} />
        </Layer>
      </Window>
      <Window style={{top: RULER_HEIGHT, width: KEYS_WIDTH, height}}>
        <Layer style={down}>
          <Keys pitchNames={pitchNames} />
        </Layer>
      </Window>
      <GridWindow style={{width, height}}>
        <Layer style={repeating}>
          <Grid viewWidth={width} viewHeight={height} tonic={tonic} mode={mode} />
        </Layer>
        <Layer style={both}>
          <Slot name="notes" />
        </Layer>
      </GridWindow>
    </>
  );
});

// Touches go to the surface, whose children may come and go under the finger.
const Window = styled.View.attrs({'aria-hidden': true})`
  position: absolute;
  overflow: hidden;
  pointer-events: none;
`;

const GridWindow = styled(Window)`
  left: ${KEYS_WIDTH}px;
  top: ${RULER_HEIGHT}px;
  background-color: ${colors.page};
`;

const Layer = styled(Animated.View)`
  position: absolute;
`;
