import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export default StyleSheet.create({
  list: {flex: 1},
  content: {paddingHorizontal: spacing.margin, paddingBottom: spacing.margin},
  heading: {marginTop: spacing.medium, marginBottom: spacing.tiny},
});
