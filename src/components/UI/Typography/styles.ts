import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});
