import {StyleSheet} from 'react-native';
import {ReduceMotion} from 'react-native-reanimated';

// In a browser BottomSheet animates on the thread that also draws its content and hears taps. So
// it jumps into place, and the browser slides the view around it.
export const SHEET_MOTION = {
  props: {
    overrideReduceMotion: ReduceMotion.Always,
    // Were its overflow only hidden, bringing a field into view would scroll the whole sheet.
    containerStyle: {overflowX: 'clip', overflowY: 'clip'},
  },
  ...StyleSheet.create({
    // On a layer of its own, the sheet moves away without the page being painted again.
    layer: {willChange: 'transform'},
    lowered: {transform: 'translateY(120px)'},
    risen: {transitionProperty: 'transform', transitionDuration: '160ms'},
  }),
};
