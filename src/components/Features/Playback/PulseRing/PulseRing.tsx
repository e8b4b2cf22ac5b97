import {useEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useIsVisible} from '../../../../hooks/useIsVisible';
import {useAppSelector} from '../../../../redux/hooks';
import {selectIsPlaying} from '../../../../redux/selectors/playback';
import {durations} from '../../../../theme';
import styles from './styles';

interface PulseRingProps {
  children: ReactNode;
}

export default function PulseRing({children}: PulseRingProps) {
  const isVisible = useIsVisible();
  const isPulsing = useAppSelector(selectIsPlaying) && isVisible;
  const expansion = useSharedValue(0);

  useEffect(() => {
    const expand = withTiming(1, {
      duration: durations.pulseMs,
      easing: Easing.inOut(Easing.sin),
    });
    expansion.set(isPulsing ? withRepeat(expand, -1, true) : 0);
  }, [isPulsing, expansion]);

  const ringStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.6 * expansion.get(),
    transform: [{scale: 1 + 0.12 * expansion.get()}],
  }));

  return (
    <View style={styles.container}>
      <Animated.View style={[styles.ring, ringStyle]} />
      {children}
    </View>
  );
}
