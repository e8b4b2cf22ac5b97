import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: 7,
  },
  texts: {flex: 1},
});
