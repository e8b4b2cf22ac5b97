import {FadeIn, FadeInDown, LinearTransition} from 'react-native-reanimated';
import {durations} from './metrics';

/** Layout animations. They run on the UI thread and follow Reduce Motion. */
export const motion = {
  crossFade: FadeIn.duration(durations.sceneMs),
  slideIn: FadeInDown.duration(durations.transitionMs),
  rowMove: LinearTransition.duration(durations.transitionMs),
};
