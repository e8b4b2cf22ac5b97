import type {ReactNode} from 'react';
import {View} from 'react-native';
import RowGroup from '../../../UI/RowGroup';
import Typography from '../../../UI/Typography';
import styles from './styles';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export default function SettingsSection({
  title,
  children,
}: SettingsSectionProps) {
  return (
    <View style={styles.section}>
      <Typography
        variant="caption"
        color="textSecondary"
        role="heading"
        style={styles.title}>
        {title}
      </Typography>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
