import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const SIDE_BUTTON_DIAMETER = 52;

export default StyleSheet.create({
  buttons: {flexDirection: 'row', alignItems: 'center', gap: spacing.large},
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
  },
  done: {minWidth: 96},
  start: {minWidth: 168},
});
