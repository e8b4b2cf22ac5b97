import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../theme';

export default StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingLeft: spacing.gap,
    paddingRight: spacing.medium,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  large: {minHeight: sizes.button},
  countdown: {marginTop: -2},
});
