import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  section: {gap: spacing.small},
  title: {paddingHorizontal: spacing.margin},
});
