import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../theme';

export default StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.round,
    backgroundColor: colors.controlOnArtwork,
  },
  narrow: {paddingHorizontal: spacing.gap},
  text: {flexShrink: 1},
});
