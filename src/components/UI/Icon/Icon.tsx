import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {colors, sizes, type ColorRole} from '../../../theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
  isFilled?: boolean;
}

/** Decorative: the enclosing control carries the label. */
export default function Icon({
  icon: Glyph,
  size = sizes.icon,
  color = 'text',
  isFilled,
}: IconProps) {
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={sizes.iconStroke}
      />
    </View>
  );
}
