import {StyleSheet} from 'react-native';
import {colors} from '../../../theme';

export default StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden', backgroundColor: colors.scrim},
  content: {flex: 1},
});
