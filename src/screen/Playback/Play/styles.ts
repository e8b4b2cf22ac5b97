import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export default StyleSheet.create({
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 120,
  },
  content: {flexGrow: 1, justifyContent: 'space-between'},
  header: {
    zIndex: 1,
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.small,
  },
  controls: {
    gap: spacing.medium,
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.gap,
  },
  // Sized from the controls, so that the text keeps its contrast at any screen height.
  controlsScrim: {
    position: 'absolute',
    top: -130,
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
});
