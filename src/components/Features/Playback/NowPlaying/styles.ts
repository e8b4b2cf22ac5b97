import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  container: {gap: spacing.small},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.large,
    marginTop: spacing.small,
  },
});
