import {View} from 'react-native';

const FILL = {flex: 1};

// A browser makes room for its keyboard by itself.
export const KeyboardRoom = ({style, children}) => <View style={[FILL, style]}>{children}</View>;
