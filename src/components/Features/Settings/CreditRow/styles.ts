import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  row: {paddingTop: spacing.medium, paddingBottom: spacing.tiny},
  summary: {gap: spacing.small},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  texts: {flex: 1, gap: 2},
  links: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.margin},
});
