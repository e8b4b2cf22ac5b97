import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    marginVertical: spacing.small,
  },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 52,
    paddingHorizontal: spacing.tiny,
  },
});
