import BottomSheet from '@gorhom/bottom-sheet';
import {createContext, memo, use, useDeferredValue, useLayoutEffect, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {colors, radii} from '~/common/theme';
import {useLatestCallback} from '~/common/useLatestCallback';
import {useScreenSize} from '~/common/useScreenSize';
import {coveredProps, useModalFocus} from './focus';
import {Scrim} from './Overlay';

const SLIDE = {duration: 160};
// BottomSheet takes no height of zero.
const RESTING_HEIGHT = 1;
const FILL = {flex: 1};
// On a layer of its own, a browser moves the sheet away without painting it or the page again.
const LAYER = [StyleSheet.absoluteFill, Platform.select({web: {willChange: 'transform'}})];
const AWAY = {transform: [{translateX: -10000}]};

// Sets the sheet on show: null, or {id, title, height, maxWidth, clearTop, onClose, content}.
export const ShowSheet = createContext(null);
const ShownSheet = createContext(null);

// Draws the Sheet that any of its children mounts. BottomSheet is slow to mount and to render, so
// one waits here unseen, and a sheet only gives it a height and content.
export function SheetHost({children}) {
  const [wanted, show] = useState(null);
  const isOpen = wanted !== null;
  // A closed sheet is hidden at once, and taken down after the page has shown what it did.
  const lingering = useDeferredValue(wanted);
  const sheet = wanted ?? lingering;
  const screen = useScreenSize();
  const {top, bottom} = useSafeAreaInsets();

  // About half of a sheet's height is text.
  const growth = (1 + screen.textScale) / 2;
  const height = sheet
    ? Math.min(sheet.height * growth + bottom, screen.height - sheet.clearTop)
    : RESTING_HEIGHT;
  const snapPoints = useSharedValue([height]);
  useLayoutEffect(() => snapPoints.set([height]), [height, snapPoints]);

  const close = useLatestCallback(() => wanted?.onClose());
  // A swipe leaves BottomSheet closed, where it no longer follows its height. A new one takes over.
  const [swipes, setSwipes] = useState(0);
  const swipedAway = useLatestCallback(() => {
    close();
    setSwipes(swipes + 1);
  });

  return (
    <ShowSheet value={show}>
      <View style={FILL} collapsable={false} {...coveredProps(isOpen)}>
        {children}
      </View>
      <View style={[LAYER, !isOpen && AWAY]} aria-hidden={!isOpen}>
        <Scrim onPress={close}>
          <Lane style={{maxWidth: sheet?.maxWidth}}>
            <ShownSheet value={sheet}>
              <Slider key={swipes} snapPoints={snapPoints} topInset={top} onClose={swipedAway} />
            </ShownSheet>
          </Lane>
        </Scrim>
      </View>
    </ShowSheet>
  );
}

const Slider = memo(function Slider(props) {
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enableDynamicSizing={false}
      enablePanDownToClose
      enableContentPanningGesture={false}
      animationConfigs={SLIDE}
      backgroundComponent={Paper}
      handleComponent={Handle}
      {...props}>
      <Slot />
    </BottomSheet>
  );
});

function Slot() {
  const sheet = use(ShownSheet);
  return sheet && <Focused key={sheet.id} sheet={sheet} />;
}

function Focused({sheet: {title, onClose, content}}) {
  return (
    <Body role="dialog" aria-modal aria-label={title} {...useModalFocus(onClose)}>
      {content}
    </Body>
  );
}

// The stock background and handle announce themselves as sliders, in English.
const Paper = ({style}) => <White style={style} />;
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

const Body = styled.View`
  flex: 1;
  outline-width: 0;
  outline-style: solid;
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
