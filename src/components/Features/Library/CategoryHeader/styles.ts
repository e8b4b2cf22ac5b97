import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../theme';

export default StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingRight: (sizes.touchTarget - sizes.icon) / 2,
  },
  count: {flex: 1, marginTop: 2},
});
