import {useRef, useState} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';

const FILL = {flex: 1};

// Fills its parent, and keeps its children above the soft keyboard. KeyboardAvoidingView measures
// from its parent and the keyboard from the window, so it must be told where the parent is.
export function KeyboardRoom({style, enabled = true, children}) {
  const parent = useRef(null);
  const [top, setTop] = useState(0);
  const measure = () => parent.current.measureInWindow((_, y) => setTop(y));
  return (
    <View ref={parent} style={FILL} onLayout={measure}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={enabled}
        keyboardVerticalOffset={top}
        style={[FILL, style]}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
