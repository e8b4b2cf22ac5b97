import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme';

export default StyleSheet.create({
  dimming: {position: 'absolute', inset: 0, backgroundColor: colors.background},
});
