import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import IconBadge from '../../../UI/IconBadge';
import Typography from '../../../UI/Typography';
import styles from './styles';

interface FactRowProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export default function FactRow({icon, title, message}: FactRowProps) {
  return (
    <View accessible style={styles.row}>
      <IconBadge icon={icon} />
      <View style={styles.texts}>
        <Typography variant="bodyStrong">{title}</Typography>
        <Typography variant="caption" color="textSecondary">
          {message}
        </Typography>
      </View>
    </View>
  );
}
