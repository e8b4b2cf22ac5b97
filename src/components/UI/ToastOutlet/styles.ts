import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../theme';

export default StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: spacing.gap,
    right: spacing.gap,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.small,
    paddingLeft: spacing.margin,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 8px 24px ${colors.sheetMask}`,
  },
  passive: {pointerEvents: 'none'},
  message: {
    flex: 1,
    paddingVertical: spacing.tiny,
    paddingRight: spacing.small,
  },
});
