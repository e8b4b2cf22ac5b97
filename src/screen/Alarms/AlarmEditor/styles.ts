import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export default StyleSheet.create({
  content: {
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.tiny,
  },
  footer: {
    marginHorizontal: spacing.margin,
    marginTop: spacing.small,
    marginBottom: spacing.medium,
  },
});
