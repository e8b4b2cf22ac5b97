import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../theme';

export const LOCK_ICON_SIZE = 15;

export default StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 10,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  large: {minHeight: sizes.button, gap: spacing.small},
});
