import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {sizes} from '../../../theme';
import Icon from '../Icon';
import PillButton from '../PillButton';
import Typography from '../Typography';
import styles from './styles';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  variant?: 'info' | 'warning';
  button?: {title: string; onPress(): void};
}

export default function Banner({
  icon,
  message,
  variant = 'info',
  button,
}: BannerProps) {
  const isWarning = variant === 'warning';
  return (
    <View style={[styles.banner, isWarning && styles.warning]}>
      <View style={styles.content}>
        <Icon
          icon={icon}
          size={sizes.iconSmall}
          color={isWarning ? 'destructive' : 'textSecondary'}
        />
        <Typography
          variant="caption"
          color={isWarning ? 'text' : 'textSecondary'}
          style={styles.message}>
          {message}
        </Typography>
      </View>
      {button && <PillButton size="chip" variant="secondary" {...button} />}
    </View>
  );
}
