import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../theme';

export default StyleSheet.create({
  card: {paddingHorizontal: spacing.margin, paddingVertical: spacing.tiny},
  divided: {borderTopWidth: 1, borderTopColor: colors.divider},
});
