import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../theme';

export default StyleSheet.create({
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
});
