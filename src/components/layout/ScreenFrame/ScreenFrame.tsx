import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {gradients, spacing} from '../../../theme';
import GradientFill from '../../UI/GradientFill';
import styles from './styles';

interface ScreenFrameProps {
  /** Replaces the screen gradient, and extends under the system bars. */
  background?: ReactNode;
  /** For a tab, or for content that keeps clear of the home bar itself. */
  extendsToBottom?: boolean;
  children: ReactNode;
}

export default function ScreenFrame({
  background,
  extendsToBottom,
  children,
}: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.frame}>
      {background ?? <GradientFill stops={gradients.screen} />}
      <View
        style={[
          styles.content,
          {paddingTop: insets.top + spacing.small},
          !extendsToBottom && {paddingBottom: insets.bottom},
        ]}>
        {children}
      </View>
    </View>
  );
}
