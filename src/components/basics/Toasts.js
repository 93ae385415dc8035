import {memo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import styled from 'styled-components/native';
import {colors, radii, space} from '~/common/theme';
import {Body, Strong} from './Text';

const ABOVE_TRANSPORT = 96;

const LOOKS = {
  notice: ({text1, text2, isVisible}) =>
    isVisible && (
      <Bubble role="alert">
        <Line>{text1}</Line>
        {text2 ? <Detail>{text2}</Detail> : null}
      </Bubble>
    ),
};

// Where showToast appears. A modal needs its own, since it covers the root's.
export const Toasts = memo(function Toasts() {
  const {bottom} = useSafeAreaInsets();
  return (
    <Toast
      config={LOOKS}
      position="bottom"
      bottomOffset={bottom + ABOVE_TRANSPORT}
      visibilityTime={6000}
    />
  );
});

const Bubble = styled.View`
  gap: 2px;
  max-width: 90%;
  padding: ${space.gap}px ${space.gutter}px;
  border-radius: ${radii.control}px;
  background-color: ${colors.ink};
`;

const Line = styled(Strong)`
  color: ${colors.onPrimary};
`;

const Detail = styled(Body)`
  color: ${colors.onPrimary};
`;
