import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {durations} from '../../../theme';
import TapTarget from '../TapTarget';
import styles, {THUMB_TRAVEL} from './styles';

interface ToggleProps {
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export default function Toggle({
  label,
  isOn,
  isDisabled,
  onChange,
}: ToggleProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: durations.controlMs,
        }),
      },
    ],
  }));
  return (
    <TapTarget
      label={label}
      role="switch"
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </TapTarget>
  );
}
