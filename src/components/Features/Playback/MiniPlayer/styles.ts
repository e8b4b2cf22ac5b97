import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export default StyleSheet.create({
  player: {
    margin: spacing.small,
    paddingLeft: 7,
    paddingRight: 10,
    borderRadius: 22,
    backgroundColor: colors.raisedSurface,
  },
});
