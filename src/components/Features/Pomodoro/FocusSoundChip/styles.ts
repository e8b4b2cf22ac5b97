import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../theme';

const THUMBNAIL_INSET = 6;
export const THUMBNAIL_SIZE = sizes.touchTarget - 2 * THUMBNAIL_INSET;

export default StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: THUMBNAIL_INSET,
    paddingRight: spacing.medium,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  title: {flexShrink: 1},
});
