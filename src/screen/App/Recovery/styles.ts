import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export default StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', padding: spacing.margin},
});
