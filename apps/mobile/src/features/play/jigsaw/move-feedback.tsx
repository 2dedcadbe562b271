import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { Icon } from '../../../ui';
import { ILLUSTRATION_COLORS, Star } from '../../../ui/artwork';
import type { Rectangle } from './puzzle-layout';

// With reduced motion the mark still fades, because it reports the result; it only stops growing.
const FADE_TIMING = { duration: 700, reduceMotion: ReduceMotion.Never };

/** A star or a cross that fades out over `frame` after it mounts. */
export function MoveFeedback({
  frame,
  isCorrect,
}: {
  frame: Rectangle;
  isCorrect: boolean;
}): ReactNode {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, FADE_TIMING)), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: isMotionReduced ? 1 : 0.6 + progress.get() * 0.7 }],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[{ position: 'absolute', pointerEvents: 'none', ...frame }, animatedStyle]}
    >
      {isCorrect ? (
        <Svg width="100%" height="100%" viewBox="-6 -6 12 12">
          <Star x={0} y={0} color={ILLUSTRATION_COLORS.gold} />
          <Star x={0} y={0} scale={0.65} />
        </Svg>
      ) : (
        <Icon icon={X} size={frame.width} color="danger" />
      )}
    </Animated.View>
  );
}
