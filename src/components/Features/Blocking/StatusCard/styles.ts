import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  card: {gap: spacing.small, padding: spacing.gap},
  row: {flexDirection: 'row', alignItems: 'center'},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  flexible: {flex: 1},
  inset: {paddingLeft: spacing.tiny},
});
