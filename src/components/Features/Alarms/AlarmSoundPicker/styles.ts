import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  footer: {padding: spacing.margin, paddingTop: spacing.small},
});
