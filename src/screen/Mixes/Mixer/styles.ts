import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export default StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 10,
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.gap,
  },
  // Shows the scene while there is room, and yields to the layers when there is not.
  hero: {flexGrow: 1, maxHeight: 220, justifyContent: 'flex-end'},
  footer: {
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.small,
    paddingBottom: spacing.medium,
  },
});
