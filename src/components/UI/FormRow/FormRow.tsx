import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {sizes} from '../../../theme';
import Icon from '../Icon';
import TapTarget from '../TapTarget';
import Typography from '../Typography';
import styles from './styles';

interface FormRowProps {
  title: string;
  value?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Makes the whole row a button. */
  onPress?(): void;
  /** A control with its own label. It moves below the title when both do not fit. */
  children?: ReactNode;
}

export default function FormRow({
  title,
  value,
  isDestructive,
  isDisabled,
  onPress,
  children,
}: FormRowProps) {
  const label = value ? `${title}, ${value}` : title;
  const texts = (
    <>
      <Typography
        color={isDestructive ? 'destructive' : 'text'}
        style={value === undefined ? styles.title : styles.titleBesideValue}>
        {title}
      </Typography>
      {value !== undefined && (
        <Typography
          variant="paragraph"
          color="textSecondary"
          numberOfLines={2}
          style={styles.value}>
          {value}
        </Typography>
      )}
    </>
  );

  if (onPress) {
    return (
      <TapTarget
        label={label}
        isDisabled={isDisabled}
        onPress={onPress}
        style={styles.row}>
        {texts}
        {!isDestructive && (
          <Icon
            icon={ChevronRight}
            size={sizes.iconSmall}
            color="textSecondary"
          />
        )}
      </TapTarget>
    );
  }
  if (children) {
    return (
      <View style={[styles.row, styles.wrapping]}>
        {texts}
        {children}
      </View>
    );
  }
  return (
    <View accessible aria-label={label} style={styles.row}>
      {texts}
    </View>
  );
}
