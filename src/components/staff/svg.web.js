// In a browser, react-native-svg only wraps these elements, at several times their cost.
export const [Path, Svg, Text] = ['path', 'svg', 'text'];
