import {StyleSheet} from 'react-native';
import {createScrim, spacing} from '../../../theme';

export const SCENE_SCRIM = createScrim([
  [0, 0.5],
  [0.2, 0.25],
  [0.48, 0.3],
  [0.68, 0.8],
  [1, 1],
]);

/** The largest sizes that keep the Block Apps card on screen. */
export function getTimerLayout(windowHeight: number) {
  if (windowHeight >= 800) {
    return {ringDiameter: 272, controlsHeight: 76, gap: spacing.margin};
  }
  if (windowHeight >= 660) {
    return {ringDiameter: 228, controlsHeight: 68, gap: spacing.medium};
  }
  return {ringDiameter: 192, controlsHeight: 60, gap: spacing.gap};
}

export default StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.gap,
  },
  timer: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
});
