import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {gradients, spacing} from '../../../theme';
import GradientFill from '../../UI/GradientFill';
import styles from './styles';

interface ScreenFrameProps {
  /** Replaces the screen gradient, and extends under the system bars. */
  background?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  isTab?: boolean;
  children: ReactNode;
}

export default function ScreenFrame({
  background,
  isTab,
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
          !isTab && {paddingBottom: insets.bottom},
        ]}>
        {children}
      </View>
    </View>
  );
}
