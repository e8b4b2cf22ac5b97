import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  tiles: {flexDirection: 'row', gap: spacing.gap, marginBottom: spacing.gap},
  column: {flex: 1},
  block: {marginBottom: spacing.gap},
});
