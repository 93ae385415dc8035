import {useWindowDimensions} from 'react-native';
import {space} from './theme';

const PHONE_WIDTH = 600;
const TWO_COLUMN_WIDTH = 960;

export function useScreenSize() {
  const {width, height} = useWindowDimensions();
  const isPhone = width < PHONE_WIDTH;
  return {
    width,
    height,
    isPhone,
    isWide: width >= TWO_COLUMN_WIDTH && width > height,
    gutter: isPhone ? space.phoneGutter : space.gutter,
  };
}
