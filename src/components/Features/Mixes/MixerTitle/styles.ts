import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginBottom: spacing.tiny,
  },
  texts: {flex: 1},
  name: {flexDirection: 'row', alignItems: 'center'},
  title: {flexShrink: 1},
});
