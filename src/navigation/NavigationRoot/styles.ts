import {StyleSheet} from 'react-native';

/** Above the tab bar and the mini player. */
export const TOAST_CLEARANCE = 148;

export default StyleSheet.create({
  stack: {flex: 1},
  ringing: {position: 'absolute', inset: 0},
});
