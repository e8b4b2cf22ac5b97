import {StyleSheet} from 'react-native';
import {radii, sizes, spacing} from '../../../theme';

export default StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    borderRadius: radii.round,
  },
  large: {minHeight: sizes.button, paddingHorizontal: spacing.margin},
  title: {flexShrink: 1},
});
