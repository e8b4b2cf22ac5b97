import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  accessory: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.tiny,
  },
  accessoryContent: {flexDirection: 'row', alignItems: 'center'},
  badge: {
    minHeight: 32,
    paddingHorizontal: 7,
    borderRadius: radii.round,
    backgroundColor: colors.badge,
  },
  accessoryText: {paddingHorizontal: spacing.tiny},
});
