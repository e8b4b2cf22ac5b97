import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.medium,
  },
  texts: {flex: 1, gap: spacing.tiny},
});
