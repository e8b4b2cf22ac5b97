import {View} from 'react-native';
import type {NumberRange} from '../../../domain/numberRange';
import {
  formatDuration,
  formatSpokenDuration,
} from '../../../domain/time/format';
import RangeSlider from '../RangeSlider';
import Typography from '../Typography';
import styles from './styles';

interface DurationSliderProps {
  label: string;
  valueSec: number;
  rangeSec: NumberRange;
  stepSec: number;
  onChange(valueSec: number): void;
}

export default function DurationSlider({
  label,
  valueSec,
  rangeSec,
  stepSec,
  onChange,
}: DurationSliderProps) {
  return (
    <View>
      <View aria-hidden style={styles.labels}>
        <Typography>{label}</Typography>
        <Typography variant="paragraph" color="textSecondary" isTabular>
          {formatDuration(valueSec)}
        </Typography>
      </View>
      <RangeSlider
        label={label}
        value={valueSec}
        valueText={formatSpokenDuration(valueSec)}
        range={rangeSec}
        step={stepSec}
        onDrag={onChange}
        onChange={onChange}
      />
    </View>
  );
}
