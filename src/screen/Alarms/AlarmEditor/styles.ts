import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export default StyleSheet.create({
  content: {
    gap: spacing.medium,
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.gap,
  },
  footer: {
    marginHorizontal: spacing.margin,
    marginTop: spacing.small,
    marginBottom: spacing.medium,
  },
});
