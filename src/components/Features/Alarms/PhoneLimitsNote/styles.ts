import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  note: {gap: spacing.small, paddingHorizontal: spacing.tiny},
});
