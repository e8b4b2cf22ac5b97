import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export default StyleSheet.create({
  container: {gap: spacing.margin},
  texts: {gap: spacing.tiny},
  sounds: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
  sound: {flex: 1, maxWidth: 64, alignItems: 'center', gap: 6},
  thumbnail: {
    width: '100%',
    height: 'auto',
    aspectRatio: 1,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
