import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  search: {paddingHorizontal: spacing.margin, paddingBottom: spacing.small},
  list: {flex: 1},
  loading: {alignItems: 'center', gap: spacing.gap, padding: spacing.large},
  done: {margin: spacing.margin, marginTop: spacing.small},
});
