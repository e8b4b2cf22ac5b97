import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
