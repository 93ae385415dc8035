import {StyleSheet, TextInput} from 'react-native';
import {Span} from './Span';

const USUAL_SIZE = 16;

export const TEXT_ZOOM =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

// react-native-web ignores the browser's font size. This applies it as a device applies its own.
function scaling(Plain) {
  if (TEXT_ZOOM <= 1) return Plain;
  return function Scaled({style, allowFontScaling = true, maxFontSizeMultiplier, ...rest}) {
    const zoom = allowFontScaling ? Math.min(TEXT_ZOOM, maxFontSizeMultiplier ?? Infinity) : 1;
    const {fontSize, lineHeight} = StyleSheet.flatten(style);
    const zoomed = {fontSize: fontSize * zoom, lineHeight: lineHeight && lineHeight * zoom};
    return <Plain style={[style, zoomed]} {...rest} />;
  };
}

export const ScalingText = scaling(Span);
export const ScalingInput = scaling(TextInput);
