import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  card: {
    minHeight: 74,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gap,
    paddingRight: spacing.tiny,
  },
  body: {flex: 1, marginLeft: spacing.gap},
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginTop: spacing.gap,
    marginBottom: -6,
  },
  title: {flex: 1},
  notice: {justifyContent: 'center', paddingVertical: spacing.small},
});
