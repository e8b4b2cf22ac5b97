import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../theme';

export const RING_WIDTH = 6;
/** The ring does not grow with the system font size, so its text barely can. */
export const RING_MAX_FONT_SCALE = 1.15;

export default StyleSheet.create({
  ring: {borderRadius: radii.round, backgroundColor: colors.controlOnArtwork},
  content: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
