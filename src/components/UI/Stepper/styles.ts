import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export default StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center', gap: spacing.tiny},
  value: {minWidth: 80},
});
