import type {GradientStops} from '../../../theme';
import {usePlatformComponents} from '../../platformComponents';
import styles from './styles';

interface GradientFillProps {
  stops: GradientStops;
}

/** Fills its parent. It takes no children, which the native view mishandles. */
export default function GradientFill({stops}: GradientFillProps) {
  const {Gradient} = usePlatformComponents();
  return (
    <Gradient
      colors={stops.colors}
      locations={stops.locations}
      style={styles.fill}
    />
  );
}
