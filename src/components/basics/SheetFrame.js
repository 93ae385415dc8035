import BottomSheet from '@gorhom/bottom-sheet';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {colors, radii} from '~/common/theme';
import {OFF_SCREEN} from './Layout';
import {Scrim} from './Overlay';
import {SHEET_MOTION} from './sheetMotion';
import {Slot} from './Slots';

// The scrim and the paper around the `sheet` slot. While closed, they wait off the screen.
export const SheetFrame = memo(function SheetFrame({
  isOpen,
  maxWidth,
  snapPoints,
  onRoom,
  onClose,
}) {
  const {layer, risen, lowered} = SHEET_MOTION;
  return (
    <View style={[StyleSheet.absoluteFill, layer, !isOpen && OFF_SCREEN]} aria-hidden={!isOpen}>
      <Scrim onPress={onClose}>
        <Lane
          style={maxWidth ? [risen, {maxWidth}] : lowered}
          onLayout={event => onRoom(event.nativeEvent.layout.height)}>
          <Slider snapPoints={snapPoints} onClose={onClose} />
        </Lane>
      </Scrim>
    </View>
  );
});

const Slider = memo(function Slider({snapPoints, onClose}) {
  // A swipe leaves BottomSheet closed, where it no longer follows its height. A new one takes over.
  const [swipes, setSwipes] = useState(0);
  const swipedAway = () => {
    onClose();
    setSwipes(swipes + 1);
  };
  return (
    <BottomSheet
      key={swipes}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enableDynamicSizing={false}
      enablePanDownToClose
      enableContentPanningGesture={false}
      backgroundComponent={Paper}
      handleComponent={Handle}
      snapPoints={snapPoints}
      topInset={useSafeAreaInsets().top}
      onClose={swipedAway}
      {...SHEET_MOTION.props}>
      <Slot name="sheet" />
    </BottomSheet>
  );
});

// The stock background and handle announce themselves as sliders, in English.
// The paper overhangs, since on iOS the content grows more slowly than the sheet rises.
const Paper = ({style}) => <White style={[style, {bottom: -200}]} />;
// A browser moves a touch to the nearest thing that takes focus, which would be the sheet's body.
const Handle = () => (
  <View tabIndex={-1}>
    <Grip />
  </View>
);

const Lane = styled.View`
  flex: 1;
  align-self: center;
  width: 100%;
  pointer-events: box-none;
`;

const White = styled.View`
  border-top-left-radius: ${radii.panel}px;
  border-top-right-radius: ${radii.panel}px;
  background-color: ${colors.page};
`;

const Grip = styled.View`
  align-self: center;
  width: 40px;
  height: 4px;
  margin: 10px 0 6px;
  border-radius: 2px;
  background-color: ${colors.line};
`;
