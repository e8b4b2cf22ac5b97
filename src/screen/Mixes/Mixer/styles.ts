import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export default StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '40%',
    overflow: 'hidden',
  },
  // The part of a scene that holds its subject.
  scene: {position: 'absolute', top: '-30%', left: 0, right: 0, height: '250%'},
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.gap,
  },
  // Shows the scene while there is room, and yields to the layers when there is not.
  sceneSpace: {flexGrow: 1, maxHeight: 130},
  footer: {
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.small,
    paddingBottom: spacing.medium,
  },
});
