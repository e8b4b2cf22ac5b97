import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../theme';

export default StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.small,
  },
  title: {flex: 1},
  trailing: {width: sizes.touchTarget},
});
