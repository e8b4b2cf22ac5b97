import {Platform} from 'react-native';

export const spacing = {
  tiny: 4,
  small: 8,
  gap: 12,
  medium: 16,
  margin: 20,
  large: 28,
};

export const radii = {
  thumbnail: 16,
  banner: 20,
  card: 28,
  sheet: 36,
  round: 999,
};

export const sizes = {
  touchTarget: Platform.OS === 'android' ? 48 : 44,
  button: 56,
  playButton: 88,
  thumbnail: 52,
  icon: 22,
  iconSmall: 18,
  iconStroke: 1.8,
};

export const opacities = {
  pressed: 0.7,
  disabled: 0.45,
  unavailableArtwork: 0.3,
};

export const durations = {
  controlMs: 180,
  transitionMs: 280,
  sceneMs: 900,
  pulseMs: 3200,
};
