import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedProps, useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';
import styled from 'styled-components/native';
import {colors} from '~/common/theme';
import {DIAL_SIZE, SWEEP_DEGREES} from './geometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const CENTRE = DIAL_SIZE / 2;
const RADIUS = 41;
const THUMB = 20;
const ARC_LENGTH = (SWEEP_DEGREES / 180) * Math.PI * RADIUS;

function pointAt(value, radius) {
  const angle = (((value - 50) / 100) * SWEEP_DEGREES * Math.PI) / 180;
  return `${CENTRE + radius * Math.sin(angle)} ${CENTRE - radius * Math.cos(angle)}`;
}

const ARC = {
  d: `M${pointAt(0, RADIUS)} A${RADIUS} ${RADIUS} 0 1 1 ${pointAt(100, RADIUS)}`,
  fill: 'none',
  strokeWidth: 8,
  strokeLinecap: 'round',
};

// `marks` are the values at which the ring is notched.
export const DialFace = memo(function DialFace({position, marks}) {
  const filled = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - position.get() / 100),
  }));
  const turned = useAnimatedStyle(() => ({
    transform: [{rotate: `${((position.get() - 50) / 100) * SWEEP_DEGREES}deg`}],
  }));
  const notches = marks.map(mark => `M${pointAt(mark, RADIUS - 5)} L${pointAt(mark, RADIUS + 5)}`);
  return (
    <>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE} style={StyleSheet.absoluteFill}>
        <Circle cx={CENTRE} cy={CENTRE} r={29} fill={colors.field} />
        <Path {...ARC} stroke={colors.line} />
        <AnimatedPath
          {...ARC}
          stroke={colors.primary}
          strokeDasharray={[ARC_LENGTH, ARC_LENGTH]}
          animatedProps={filled}
        />
        <Path d={notches.join('')} stroke={colors.page} strokeWidth={2} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, turned]}>
        <Thumb />
      </Animated.View>
    </>
  );
});

const Thumb = styled.View`
  align-self: center;
  width: ${THUMB}px;
  height: ${THUMB}px;
  margin-top: ${CENTRE - RADIUS - THUMB / 2}px;
  border: 4px solid ${colors.primaryStrong};
  border-radius: ${THUMB}px;
  background-color: ${colors.page};
`;
