import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../theme';

export default StyleSheet.create({
  mask: {backgroundColor: colors.sheetMask},
  sheet: {
    height: 'auto',
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  tall: {height: '88%'},
  // Behind the handle, which RBSheet renders first.
  background: {position: 'absolute', inset: 0, zIndex: -1},
  handle: {width: 40, backgroundColor: colors.outline},
  body: {flexGrow: 1, flexShrink: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.tiny,
    paddingHorizontal: spacing.gap,
  },
  title: {
    flex: 1,
    marginLeft: sizes.touchTarget,
    paddingVertical: spacing.small,
  },
  form: {
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.margin,
  },
  toast: {top: 0},
});
