import {StyleSheet} from 'react-native';

export default StyleSheet.create({chip: {alignSelf: 'center'}});
