import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import Animated from 'react-native-reanimated';
import {colors, type ColorRole} from '../../../../theme';
import {motion} from '../../../../theme/motion';
import styles, {RING_WIDTH} from './styles';

interface TimerRingProps {
  /** What a screen reader says in place of `children`. */
  label: string;
  diameter: number;
  /** From 0 to 1. */
  fraction: number;
  color: ColorRole;
  children: ReactNode;
}

export default function TimerRing({
  label,
  diameter,
  fraction,
  color,
  children,
}: TimerRingProps) {
  return (
    <View accessible role="timer" aria-label={label} style={styles.ring}>
      {/* The color changes with the phase, when the arc would jump. */}
      <Animated.View key={color} entering={motion.crossFade}>
        <CircularProgress
          size={diameter}
          width={RING_WIDTH}
          fill={fraction * 100}
          rotation={0}
          lineCap="round"
          tintColor={colors[color]}
          backgroundColor={colors.track}
        />
      </Animated.View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}
