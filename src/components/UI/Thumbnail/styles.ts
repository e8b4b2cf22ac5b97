import {StyleSheet} from 'react-native';
import {colors, opacities, radii} from '../../../theme';

export default StyleSheet.create({
  image: {borderRadius: radii.thumbnail, backgroundColor: colors.card},
  round: {borderRadius: radii.round},
  dimmed: {opacity: opacities.unavailableArtwork},
});
