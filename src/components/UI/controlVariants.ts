import type {ViewStyle} from 'react-native';
import {colors, type ColorRole} from '../../theme';

export const CONTROL_VARIANTS = {
  primary: {surface: {backgroundColor: colors.primary}, color: 'textOnPrimary'},
  secondary: {surface: {backgroundColor: colors.control}, color: 'text'},
  outline: {
    surface: {borderWidth: 1, borderColor: colors.outline},
    color: 'text',
  },
  accent: {surface: {backgroundColor: colors.accentSurface}, color: 'accent'},
  destructive: {
    surface: {backgroundColor: colors.destructiveSurface},
    color: 'destructive',
  },
  onArtwork: {
    surface: {backgroundColor: colors.controlOnArtwork},
    color: 'text',
  },
  plain: {surface: {}, color: 'textSecondary'},
} satisfies Record<string, {surface: ViewStyle; color: ColorRole}>;

export type ControlVariant = keyof typeof CONTROL_VARIANTS;
