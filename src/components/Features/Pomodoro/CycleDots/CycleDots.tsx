import {View} from 'react-native';
import styles from './styles';

interface CycleDotsProps {
  /** Starts at 1. */
  cycle: number;
  cycleCount: number;
}

export default function CycleDots({cycle, cycleCount}: CycleDotsProps) {
  const cycles = Array.from({length: cycleCount}, (_, index) => index + 1);
  return (
    <View style={styles.row}>
      {cycles.map(dotCycle => (
        <View
          key={dotCycle}
          style={[
            styles.dot,
            dotCycle <= cycle && styles.reached,
            dotCycle === cycle && styles.current,
          ]}
        />
      ))}
    </View>
  );
}
