import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.small,
  },
  icon: {width: 40, height: 40},
  label: {flex: 1},
  checkbox: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checked: {borderColor: colors.accent, backgroundColor: colors.accent},
});
