import {View} from 'react-native';
import type {
  GradientProps,
  PlatformComponents,
  TimePickerProps,
} from '../src/components/platformComponents';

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

function TimePicker({hour, minute, onChange}: TimePickerProps) {
  return (
    <input
      aria-label="Time"
      type="time"
      value={[hour, minute]
        .map(part => String(part).padStart(2, '0'))
        .join(':')}
      onChange={({target}) =>
        onChange({
          hour: Number(target.value.slice(0, 2)),
          minute: Number(target.value.slice(3)),
        })
      }
    />
  );
}

export const previewComponents: PlatformComponents = {Gradient, TimePicker};
