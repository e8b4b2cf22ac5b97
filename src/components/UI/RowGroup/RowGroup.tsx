import {Children, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';
import Card from '../Card';
import styles from './styles';

interface RowGroupProps {
  /** `plain` has no card around it, for use in a sheet. */
  variant?: 'card' | 'plain';
  children: ReactNode;
}

/** Separates its rows with dividers. */
export default function RowGroup({variant = 'card', children}: RowGroupProps) {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <View key={row.key} style={index > 0 && styles.divided}>
        {row}
      </View>
    ));
  return variant === 'card' ? (
    <Card style={styles.card}>{rows}</Card>
  ) : (
    <View>{rows}</View>
  );
}
