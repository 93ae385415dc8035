import {useWindowDimensions} from 'react-native';
import {TEXT_ZOOM} from './textScale';
import {space} from './theme';

const PHONE_WIDTH = 600;
const TWO_COLUMN_WIDTH = 960;

export function useScreenSize() {
  const {width, height, fontScale} = useWindowDimensions();
  const isPhone = width < PHONE_WIDTH;
  return {
    width,
    height,
    isPhone,
    // How much larger than usual the user has set text.
    textScale: Math.max(1, fontScale * TEXT_ZOOM),
    isWide: width >= TWO_COLUMN_WIDTH && width > height,
    gutter: isPhone ? space.phoneGutter : space.gutter,
  };
}
