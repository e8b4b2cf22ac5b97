import {View} from 'react-native';
import TapTarget from '../TapTarget';
import Typography from '../Typography';
import styles from './styles';

interface SegmentedPickerProps<Value> {
  label: string;
  options: readonly {value: Value; title: string}[];
  value: Value;
  /** Fills the width. Leave it off beside a title, where Yoga would give it the whole row. */
  isStretched?: boolean;
  onChange(value: Value): void;
}

export default function SegmentedPicker<Value>({
  label,
  options,
  value,
  isStretched,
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
            style={[styles.segment, isStretched && styles.stretched]}>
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
