import {View} from 'react-native';
import TapTarget from '../TapTarget';
import Typography from '../Typography';
import styles from './styles';

interface SegmentedPickerProps<Value> {
  label: string;
  options: readonly {value: Value; title: string}[];
  value: Value;
  onChange(value: Value): void;
}

export default function SegmentedPicker<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedPickerProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <TapTarget
            key={option.title}
            label={option.title}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View style={[styles.pill, isChecked && styles.checked]}>
              <Typography
                variant="label"
                color={isChecked ? 'textOnPrimary' : 'text'}
                isCentered>
                {option.title}
              </Typography>
            </View>
          </TapTarget>
        );
      })}
    </View>
  );
}
