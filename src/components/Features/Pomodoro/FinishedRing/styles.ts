import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  caption: {marginTop: spacing.tiny, marginBottom: spacing.medium},
});
