import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import Icon from '../Icon';
import styles from './styles';

interface IconBadgeProps {
  icon: LucideIcon;
}

export default function IconBadge({icon}: IconBadgeProps) {
  return (
    <View style={styles.badge}>
      <Icon icon={icon} color="accent" />
    </View>
  );
}
