import {createContext, useContext, type ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {GradientStops} from '../theme';

export interface GradientProps extends GradientStops {
  style: StyleProp<ViewStyle>;
}

export interface TimePickerProps {
  hour: number;
  minute: number;
  uses24HourClock: boolean;
  onChange(time: {hour: number; minute: number}): void;
}

/** Native views, which the entry point supplies. */
export interface PlatformComponents {
  Gradient: ComponentType<GradientProps>;
  TimePicker: ComponentType<TimePickerProps>;
}

export const PlatformComponentsContext =
  createContext<PlatformComponents | null>(null);

export function usePlatformComponents(): PlatformComponents {
  const components = useContext(PlatformComponentsContext);
  if (!components) {
    throw new Error('usePlatformComponents was called outside App');
  }
  return components;
}
