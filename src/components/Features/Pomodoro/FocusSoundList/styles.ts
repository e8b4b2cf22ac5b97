import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    marginTop: spacing.small,
  },
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.control,
  },
  texts: {flex: 1},
});
