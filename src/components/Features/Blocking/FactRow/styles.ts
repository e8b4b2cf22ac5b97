import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.gap, marginVertical: spacing.tiny},
  texts: {flex: 1, gap: 2, justifyContent: 'center'},
});
