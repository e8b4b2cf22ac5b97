import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme';

export default StyleSheet.create({
  group: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  stretched: {flexGrow: 1},
  segment: {flexShrink: 1, minWidth: 68, padding: 3},
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    borderRadius: radii.round,
  },
  checked: {backgroundColor: colors.primary},
});
