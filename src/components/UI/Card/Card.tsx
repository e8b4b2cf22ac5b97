import {View, type ViewProps} from 'react-native';
import styles from './styles';

export default function Card({style, ...viewProps}: ViewProps) {
  return <View style={[styles.card, style]} {...viewProps} />;
}
