import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme';

export default StyleSheet.create({
  spinner: {alignSelf: 'center'},
  dialogButton: {
    alignSelf: 'center',
    marginVertical: spacing.gap,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
