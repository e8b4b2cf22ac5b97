import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../theme';

export default StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
});
