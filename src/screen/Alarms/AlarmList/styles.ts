import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export default StyleSheet.create({
  list: {flex: 1},
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.gap,
  },
  header: {gap: spacing.gap},
});
