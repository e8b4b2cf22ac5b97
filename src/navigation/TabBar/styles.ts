import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../theme';

export default StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.small,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.scrim,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: spacing.small,
    paddingBottom: 6,
  },
});
