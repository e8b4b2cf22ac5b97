import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {clampToRange, type NumberRange} from '../../../domain/numberRange';
import {useAnnounceChange} from '../../../hooks/useAnnounceChange';
import IconButton from '../IconButton';
import Typography from '../Typography';
import styles from './styles';

interface StepperProps {
  label: string;
  value: number;
  range: NumberRange;
  step?: number;
  formatValue(value: number): string;
  onChange(value: number): void;
}

export default function Stepper({
  label,
  value,
  range,
  step = 1,
  formatValue,
  onChange,
}: StepperProps) {
  const spokenValue = `${label}, ${formatValue(value)}`;
  useAnnounceChange(spokenValue);

  return (
    <View style={styles.stepper}>
      <IconButton
        label={`Decrease ${label}`}
        icon={Minus}
        isDisabled={value <= range.min}
        onPress={() => onChange(clampToRange(value - step, range))}
      />
      <Typography
        isCentered
        isTabular
        aria-label={spokenValue}
        style={styles.value}>
        {formatValue(value)}
      </Typography>
      <IconButton
        label={`Increase ${label}`}
        icon={Plus}
        isDisabled={value >= range.max}
        onPress={() => onChange(clampToRange(value + step, range))}
      />
    </View>
  );
}
