import Slider from '@react-native-community/slider';
import {View, type AccessibilityActionEvent} from 'react-native';
import {clampToRange, type NumberRange} from '../../../domain/numberRange';
import {colors} from '../../../theme';
import styles from './styles';

interface RangeSliderProps {
  label: string;
  value: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  range: NumberRange;
  step?: number;
  /** The change made by one screen-reader swipe. */
  accessibilityStep?: number;
  /** Called at each step while the finger moves. */
  onDrag(value: number): void;
  onChange(value: number): void;
}

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

export default function RangeSlider({
  label,
  value,
  valueText,
  range,
  step = 1,
  accessibilityStep = step,
  onDrag,
  onChange,
}: RangeSliderProps) {
  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChange(clampToRange(value + direction * accessibilityStep, range));
  }

  // The native slider reports no completed change to a screen reader, so the wrapper takes its role.
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}>
      <View aria-hidden>
        <Slider
          // iOS clamps a new value to the previous maximum.
          key={range.max}
          testID={`${label} track`}
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.primary}
          onValueChange={onDrag}
          onSlidingComplete={onChange}
          style={styles.slider}
        />
      </View>
    </View>
  );
}
