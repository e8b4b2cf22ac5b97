import {useEffect} from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {DEFAULT_ALARM_SOUND_ID} from '../../../../domain/alarms/alarm';
import SceneImage from '../../../UI/SceneImage';
import styles from './styles';

interface SunriseProps {
  /** When the scene reaches its full brightness. */
  endMs: number;
}

const INITIAL_DIMMING = 0.4;

/** A dawn that brightens while the sound fades in. */
export default function Sunrise({endMs}: SunriseProps) {
  const dimming = useSharedValue(INITIAL_DIMMING);
  const dimmingStyle = useAnimatedStyle(() => ({opacity: dimming.get()}));

  useEffect(() => {
    const duration = Math.max(0, endMs - Date.now());
    // Reduce Motion would skip to full brightness, and a slow fade is not motion.
    dimming.set(
      withTiming(0, {
        duration,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [dimming, endMs]);

  return (
    <>
      <SceneImage artworkId={DEFAULT_ALARM_SOUND_ID} />
      <Animated.View style={[styles.dimming, dimmingStyle]} />
    </>
  );
}
