import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.margin,
  },
  message: {flex: 1},
});
