import {useEffect} from 'react';
import {
  AccessibilityInfo,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import {colors, DEFAULT_MAX_FONT_SCALE} from '../../../theme';
import Typography from '../Typography';
import styles from './styles';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error: string | null;
}

export default function TextField({
  label,
  error,
  ...inputProps
}: TextFieldProps) {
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
