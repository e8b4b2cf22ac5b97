import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  card: {flexGrow: 1, overflow: 'hidden'},
  // Takes the height that the text leaves.
  image: {flex: 1, width: '100%', height: 'auto'},
});
