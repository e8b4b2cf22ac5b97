import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export default StyleSheet.create({
  banner: {paddingHorizontal: spacing.margin, paddingBottom: spacing.tiny},
  list: {flex: 1},
  content: {paddingHorizontal: spacing.margin, paddingBottom: spacing.small},
});
