import {useWindowDimensions} from 'react-native';
import {TEXT_ZOOM} from './textScale';
import {space} from './theme';

const PHONE_WIDTH = 600;
const TWO_COLUMN_WIDTH = 960;

// `textScale` is how much larger than usual the user has set text. Large text gets the layout of a
// screen that much narrower.
export function useScreenSize() {
  const {width, height, fontScale} = useWindowDimensions();
  const textScale = Math.max(1, fontScale * TEXT_ZOOM);
  const isPhone = width < PHONE_WIDTH * textScale;
  return {
    width,
    height,
    textScale,
    isPhone,
    isWide: width >= TWO_COLUMN_WIDTH * textScale && width > height,
    gutter: isPhone ? space.phoneGutter : space.gutter,
  };
}
