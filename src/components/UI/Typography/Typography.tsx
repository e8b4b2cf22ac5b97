import {Text, type TextProps} from 'react-native';
import {
  colors,
  DEFAULT_MAX_FONT_SCALE,
  maxFontScales,
  typography,
  type ColorRole,
  type TextVariant,
} from '../../../theme';
import styles from './styles';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
  /** Digits of equal width, for values that change in place. */
  isTabular?: boolean;
}

export default function Typography({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: TypographyProps) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        typography[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}
