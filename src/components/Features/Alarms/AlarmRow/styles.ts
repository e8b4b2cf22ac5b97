import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../../../theme';

export const DELETE_THRESHOLD = 110;

export default StyleSheet.create({
  swipeable: {borderRadius: radii.card},
  content: {
    gap: 2,
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.gap,
    paddingBottom: spacing.medium,
  },
  dimmed: {opacity: 0.8},
  snooze: {marginTop: spacing.tiny},
  toggle: {position: 'absolute', top: spacing.margin, right: spacing.margin},
});
