import type {LucideIcon} from 'lucide-react-native';
import {sizes} from '../../../theme';
import {CONTROL_VARIANTS, type ControlVariant} from '../controlVariants';
import Icon from '../Icon';
import TapTarget from '../TapTarget';
import styles from './styles';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  variant?: ControlVariant;
  diameter?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

const ICON_TO_BUTTON_RATIO = 0.4;

export default function IconButton({
  label,
  icon,
  variant = 'secondary',
  diameter = sizes.touchTarget,
  isFilled,
  isDisabled,
  onPress,
}: IconButtonProps) {
  const {surface, color} = CONTROL_VARIANTS[variant];
  const iconSize = Math.max(
    isFilled ? sizes.iconSmall : sizes.icon,
    Math.round(diameter * ICON_TO_BUTTON_RATIO),
  );
  return (
    <TapTarget
      label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, surface, {width: diameter, height: diameter}]}>
      <Icon icon={icon} color={color} size={iconSize} isFilled={isFilled} />
    </TapTarget>
  );
}
