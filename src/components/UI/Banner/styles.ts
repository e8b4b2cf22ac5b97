import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme';

export default StyleSheet.create({
  banner: {
    gap: spacing.gap,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.gap,
    borderRadius: radii.banner,
    backgroundColor: colors.card,
  },
  warning: {backgroundColor: colors.destructiveSurface},
  content: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  message: {flex: 1},
});
