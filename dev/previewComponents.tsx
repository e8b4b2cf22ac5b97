import {View} from 'react-native';
import type {
  GradientProps,
  PlatformComponents,
} from '../src/components/platformComponents';
import WheelTimePicker from './alarms/WheelTimePicker';

function Gradient({colors, locations, style}: GradientProps) {
  const stops = colors.map(
    (color, index) => `${color} ${(locations[index] ?? 0) * 100}%`,
  );
  return (
    <View
      style={[style, {backgroundImage: `linear-gradient(${stops.join(', ')})`}]}
    />
  );
}

export const previewComponents: PlatformComponents = {
  Gradient,
  TimePicker: WheelTimePicker,
};
