import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { ILLUSTRATION_COLORS } from '../../../ui/artwork';

const PARTICLE_COUNT = 36;
const PARTICLE_COLORS = [
  ILLUSTRATION_COLORS.gold,
  ILLUSTRATION_COLORS.sky,
  ILLUSTRATION_COLORS.sunset,
  ILLUSTRATION_COLORS.ivory,
  ILLUSTRATION_COLORS.rose,
];
const DURATION_MS = 2400;
const FALL_DISTANCE = 190;

interface ParticleProps {
  index: number;
  progress: SharedValue<number>;
}

function Particle({ index, progress }: ParticleProps): ReactNode {
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const burstRadius = 80 + (index % 4) * 34;
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const radius = burstRadius * (1 - (1 - time) ** 5);
    return {
      opacity: interpolate(time, [0, 0.04, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * radius },
        { translateY: Math.sin(angle) * radius + FALL_DISTANCE * time ** 2 },
        { rotate: `${angle + time * (index % 2 === 0 ? 9 : -9)}rad` },
      ],
    };
  });

  return (
    <Animated.View style={[{ position: 'absolute' }, animatedStyle]}>
      <View style={styles.particle(index)} />
    </Animated.View>
  );
}

/** One burst from the centre of its parent. With reduced motion it skips to its invisible end. */
export function Confetti(): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <View aria-hidden style={styles.overlay}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  particle: (index: number) => ({
    width: 8,
    height: index % 3 === 0 ? 8 : 14,
    borderRadius: 2,
    backgroundColor: PARTICLE_COLORS[index % PARTICLE_COLORS.length],
  }),
});
