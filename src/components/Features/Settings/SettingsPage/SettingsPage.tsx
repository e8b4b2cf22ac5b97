import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../../../theme';
import ScreenFrame from '../../../layout/ScreenFrame';
import StackHeader from '../../../layout/StackHeader';
import styles from './styles';

interface SettingsPageProps {
  title: string;
  children: ReactNode;
}

export default function SettingsPage({title, children}: SettingsPageProps) {
  // The content scrolls under the home bar, and its end stays clear of it.
  const paddingBottom = useSafeAreaInsets().bottom + spacing.margin;
  return (
    <ScreenFrame extendsToBottom>
      <StackHeader title={title} />
      <ScrollView contentContainerStyle={[styles.content, {paddingBottom}]}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
