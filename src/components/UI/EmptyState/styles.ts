import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export default StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.margin,
  },
  button: {marginTop: spacing.small, paddingHorizontal: spacing.margin},
});
