import type {ReactNode} from 'react';
import {View} from 'react-native';
import Typography from '../../UI/Typography';
import styles from './styles';

interface TabHeaderProps {
  title: string;
  /** Buttons. They move below the title when both do not fit. */
  children?: ReactNode;
}

export default function TabHeader({title, children}: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <Typography variant="title" role="heading">
        {title}
      </Typography>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}
