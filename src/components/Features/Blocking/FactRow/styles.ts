import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.gap, marginBottom: spacing.tiny},
  texts: {flex: 1, justifyContent: 'center'},
});
