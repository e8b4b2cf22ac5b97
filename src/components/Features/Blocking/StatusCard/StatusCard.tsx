import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';
import Card from '../../../UI/Card';
import IconBadge from '../../../UI/IconBadge';
import TapTarget from '../../../UI/TapTarget';
import Typography from '../../../UI/Typography';
import styles from './styles';

interface StatusCardProps {
  icon: LucideIcon;
  title: string;
  caption: string;
  onPress(): void;
  /** The card's button. */
  children?: ReactNode;
}

const STACKED_MIN_FONT_SCALE = 1.4;

export default function StatusCard({
  icon,
  title,
  caption,
  onPress,
  children,
}: StatusCardProps) {
  const isNarrow = useIsNarrow();
  const isStacked = useWindowDimensions().fontScale >= STACKED_MIN_FONT_SCALE;
  return (
    <Card style={[styles.card, !isStacked && styles.row]}>
      <TapTarget
        label={`${title}, ${caption}`}
        style={[styles.summary, !isStacked && styles.flexible]}
        onPress={onPress}>
        {!isNarrow && <IconBadge icon={icon} />}
        <View style={[styles.flexible, isNarrow && styles.inset]}>
          <Typography variant="bodyStrong">{title}</Typography>
          <Typography variant="caption" color="textSecondary">
            {caption}
          </Typography>
        </View>
      </TapTarget>
      {children}
    </Card>
  );
}
