import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ControlVariant} from '../../UI/controlVariants';
import IconButton from '../../UI/IconButton';
import Typography from '../../UI/Typography';
import styles from './styles';

interface StackHeaderProps {
  title: string;
  backLabel?: string;
  backIcon?: LucideIcon;
  backVariant?: ControlVariant;
  /** One icon button. */
  children?: ReactNode;
}

export default function StackHeader({
  title,
  backLabel = 'Back',
  backIcon = ChevronLeft,
  backVariant,
  children,
}: StackHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        label={backLabel}
        icon={backIcon}
        variant={backVariant}
        onPress={() => navigation.goBack()}
      />
      <Typography
        variant="section"
        role="heading"
        isCentered
        style={styles.title}>
        {title}
      </Typography>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}
