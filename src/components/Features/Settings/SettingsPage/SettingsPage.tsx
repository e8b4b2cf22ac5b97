import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import ScreenFrame from '../../../layout/ScreenFrame';
import StackHeader from '../../../layout/StackHeader';
import styles from './styles';

interface SettingsPageProps {
  title: string;
  children: ReactNode;
}

export default function SettingsPage({title, children}: SettingsPageProps) {
  return (
    <ScreenFrame>
      <StackHeader title={title} />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </ScreenFrame>
  );
}
