import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import IconBadge from '../IconBadge';
import PillButton from '../PillButton';
import Typography from '../Typography';
import styles from './styles';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  button?: {title: string; icon?: LucideIcon; onPress(): void};
}

export default function EmptyState({
  icon,
  title,
  message,
  button,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} />
      <Typography variant="section" role="heading" isCentered>
        {title}
      </Typography>
      <Typography variant="caption" color="textSecondary" isCentered>
        {message}
      </Typography>
      {button && <PillButton size="chip" style={styles.button} {...button} />}
    </View>
  );
}
