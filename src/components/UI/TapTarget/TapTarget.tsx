import type {ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import styles from './styles';

interface TapTargetProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'aria-label'
> {
  /** What a screen reader says. */
  label: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: labelled, thumb-sized and visibly pressed. */
export default function TapTarget({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}: TapTargetProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}
