import {useEffect, useRef, type ComponentRef} from 'react';
import {
  AccessibilityInfo,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import {colors, DEFAULT_MAX_FONT_SCALE, durations} from '../../../theme';
import Typography from '../Typography';
import styles from './styles';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error: string | null;
}

export default function TextField({
  label,
  error,
  autoFocus,
  ...inputProps
}: TextFieldProps) {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  // Android ignores a keyboard request until the enclosing sheet's window has focus.
  useEffect(() => {
    if (!autoFocus) {
      return;
    }
    const timeout = setTimeout(
      () => inputRef.current?.focus(),
      durations.transitionMs,
    );
    return () => clearTimeout(timeout);
  }, [autoFocus]);

  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  return (
    <View style={styles.field}>
      <Typography variant="caption" color="textSecondary" aria-hidden>
        {label}
      </Typography>
      <TextInput
        ref={inputRef}
        aria-label={label}
        keyboardAppearance="dark"
        returnKeyType="done"
        maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.switchOn}
        style={[styles.input, error !== null && styles.invalid]}
        {...inputProps}
      />
      {error !== null && (
        <Typography variant="caption" color="destructive">
          {error}
        </Typography>
      )}
    </View>
  );
}
