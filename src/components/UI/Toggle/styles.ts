import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../theme';

export const THUMB_TRAVEL = 20;

export default StyleSheet.create({
  target: {justifyContent: 'center'},
  track: {
    width: 52,
    height: 32,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  trackOn: {backgroundColor: colors.switchOn},
  thumb: {
    width: 28,
    height: 28,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
