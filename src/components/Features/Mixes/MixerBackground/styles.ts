import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  banner: {position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden'},
  // Shifted up to the part of a scene that holds its subject.
  scene: {width: '100%', aspectRatio: 900 / 1950, marginTop: '-20%'},
});
