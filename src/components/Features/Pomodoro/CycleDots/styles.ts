import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', gap: 6, marginTop: spacing.small},
  dot: {
    width: 7,
    height: 7,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  reached: {backgroundColor: colors.primary},
  current: {width: 20},
});
