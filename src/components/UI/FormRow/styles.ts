import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../theme';

export default StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.small,
    paddingVertical: spacing.tiny,
  },
  wrapping: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
  },
  titleBesideValue: {flexGrow: 1, maxWidth: '70%'},
  title: {flexGrow: 1, flexBasis: 80},
  value: {flexShrink: 1, flexGrow: 1, textAlign: 'right'},
});
