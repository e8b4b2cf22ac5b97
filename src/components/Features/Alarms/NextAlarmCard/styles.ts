import {StyleSheet} from 'react-native';
import {colors, createScrim, radii, spacing} from '../../../../theme';

export const SCRIM = createScrim([
  [0.2, 0],
  [0.52, 0.46],
  [1, 0.6],
]);

export default StyleSheet.create({
  card: {
    paddingTop: 80,
    paddingBottom: spacing.medium,
    paddingHorizontal: spacing.margin,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  image: {position: 'absolute', inset: 0, width: 'auto', height: 'auto'},
});
