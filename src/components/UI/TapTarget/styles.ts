import {StyleSheet} from 'react-native';
import {opacities, sizes} from '../../../theme';

export default StyleSheet.create({
  target: {minWidth: sizes.touchTarget, minHeight: sizes.touchTarget},
  pressed: {opacity: opacities.pressed, transform: [{scale: 0.98}]},
  disabled: {opacity: opacities.disabled},
});
