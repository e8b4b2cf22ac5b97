import {StyleSheet} from 'react-native';
import {radii} from '../../../../theme';

const DAY_INSET = 3;

// The targets touch and extend into the margin, so each is 44 wide on a 320-point screen.
export default StyleSheet.create({
  row: {flexDirection: 'row', marginHorizontal: -DAY_INSET},
  target: {
    flex: 1,
    minWidth: 0,
    justifyContent: 'center',
    paddingHorizontal: DAY_INSET,
  },
  day: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  narrowRow: {marginHorizontal: -14},
});
