import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../theme';

export default StyleSheet.create({
  field: {gap: spacing.small},
  // As tall as the duration row, so that the sheet keeps its height.
  modeDescription: {minHeight: sizes.button, justifyContent: 'center'},
});
