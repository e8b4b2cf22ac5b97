import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../theme';

export default StyleSheet.create({
  container: {padding: 10},
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
