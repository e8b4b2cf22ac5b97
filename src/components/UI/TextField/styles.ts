import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing, typography} from '../../../theme';

export default StyleSheet.create({
  field: {gap: spacing.small},
  // No lineHeight, which shifts the text of an iOS input.
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: sizes.button,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.banner,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.control,
    color: colors.text,
  },
  invalid: {borderColor: colors.destructive},
});
