import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  frame: {width: '100%'},
  backdrop: {
    flex: 1,
    left: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginLeft: spacing.small,
    paddingLeft: spacing.margin,
    borderRadius: radii.card,
    backgroundColor: colors.destructiveSurface,
  },
});
