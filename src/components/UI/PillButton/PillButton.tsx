import type {LucideIcon} from 'lucide-react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {sizes} from '../../../theme';
import {CONTROL_VARIANTS, type ControlVariant} from '../controlVariants';
import Icon from '../Icon';
import TapTarget from '../TapTarget';
import Typography from '../Typography';
import styles from './styles';

interface PillButtonProps {
  title: string;
  /** For screen readers, if `title` is not enough. */
  label?: string;
  variant?: ControlVariant;
  /** `large` is a main action; `chip` sits in a row or a card. */
  size?: 'large' | 'chip';
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Makes the button one option of a group. */
  isChecked?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export default function PillButton({
  title,
  label = title,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled,
  isChecked,
  style,
  onPress,
}: PillButtonProps) {
  const {surface, color} = CONTROL_VARIANTS[variant];
  const isLarge = size === 'large';
  return (
    <TapTarget
      label={label}
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.pill, isLarge && styles.large, surface, style]}>
      {icon && (
        <Icon
          icon={icon}
          color={color}
          size={isLarge ? sizes.icon : sizes.iconSmall}
        />
      )}
      <Typography
        variant={isLarge ? 'button' : 'label'}
        color={color}
        isCentered
        isTabular
        style={styles.title}>
        {title}
      </Typography>
    </TapTarget>
  );
}
