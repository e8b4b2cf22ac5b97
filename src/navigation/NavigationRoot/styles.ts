import {StyleSheet} from 'react-native';

/** Above the tab bar or a screen's main button, and over the mini player. */
export const TOAST_CLEARANCE = 76;

export default StyleSheet.create({
  stack: {flex: 1},
  ringing: {position: 'absolute', inset: 0},
});
