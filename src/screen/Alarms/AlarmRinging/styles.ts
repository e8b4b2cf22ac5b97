import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export default StyleSheet.create({
  screen: {flex: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.margin,
  },
  // Keeps the text on the dark part of the sky.
  spaceAbove: {flexGrow: 1},
  spaceBelow: {flexGrow: 6},
  buttons: {gap: spacing.gap, padding: spacing.margin},
  button: {minHeight: 68},
});
