import {createContext, useLayoutEffect, useState} from 'react';
import {View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {space} from '~/common/theme';
import {useAfterPaint} from '~/common/useAfterPaint';
import {useLatestCallback} from '~/common/useLatestCallback';
import {useScreenSize} from '~/common/useScreenSize';
import {coveredProps, useModalFocus} from './focus';
import {SheetFrame} from './SheetFrame';
import {Slots} from './Slots';

// BottomSheet takes no height of zero.
const RESTING_HEIGHT = 1;
const FILL = {flex: 1};

// Sets the sheet on show: null, or {id, title, height, maxWidth, clearTop, onClose, content}.
export const ShowSheet = createContext(null);

// Draws the Sheet that any of its children mounts. BottomSheet is slow to mount and to render, so
// one waits here unseen, and a sheet only gives it a height and content.
export function SheetHost({children}) {
  const [wanted, show] = useState(null);
  const isOpen = wanted !== null;
  // A closed sheet is hidden at once, and taken down after the page has shown what it did.
  const lingering = useAfterPaint(wanted);
  const sheet = wanted ?? lingering;
  const screen = useScreenSize();
  const {top, bottom} = useSafeAreaInsets();
  // The keyboard takes from this. BottomSheet ignores a move to the very top, so a gap is left.
  const [room, setRoom] = useState(screen.height);
  const tallest = Math.max(RESTING_HEIGHT, room - top - space.tight);

  // About half of a sheet's height is text.
  const growth = (1 + screen.textScale) / 2;
  const height = sheet
    ? Math.min(sheet.height * growth + bottom, screen.height - sheet.clearTop, tallest)
    : RESTING_HEIGHT;
  const snapPoints = useSharedValue([height]);
  useLayoutEffect(() => snapPoints.set([height]), [height, snapPoints]);

  const close = useLatestCallback(() => wanted?.onClose());

  return (
    <ShowSheet value={show}>
      <View style={FILL} collapsable={false} {...coveredProps(isOpen)}>
        {children}
      </View>
      <Slots sheet={sheet && <Focused key={sheet.id} sheet={sheet} />}>
        <SheetFrame
          {...{isOpen, snapPoints}}
          maxWidth={sheet?.maxWidth}
          onRoom={setRoom}
          onClose={close}
        />
      </Slots>
    </ShowSheet>
  );
}

function Focused({sheet: {title, onClose, content}}) {
  return (
    <Body role="dialog" aria-modal aria-label={title} {...useModalFocus(onClose)}>
      {content}
    </Body>
  );
}

const Body = styled.View`
  flex: 1;
  outline-width: 0;
  outline-style: solid;
`;
