import {StyleSheet} from 'react-native';
import {colors, opacities, radii, spacing} from '../../../theme';

export default StyleSheet.create({
  tile: {
    aspectRatio: 1.04,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  image: {position: 'absolute', width: '100%', height: '100%'},
  dimmed: {opacity: opacities.unavailableArtwork},
  texts: {
    paddingLeft: 14,
    paddingRight: spacing.small,
    paddingBottom: spacing.gap,
  },
  // Sized from the texts, so that it still covers them when they wrap.
  scrim: {position: 'absolute', top: -44, left: 0, right: 0, bottom: 0},
  highlight: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  accessory: {position: 'absolute', top: spacing.tiny, right: spacing.tiny},
});
