import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

const SPRING_CONFIG = { duration: 450, dampingRatio: 0.5 };

interface PopInProps {
  delayMs?: number;
  children: ReactNode;
}

/** Scales `children` up from zero on mount. */
export function PopIn({ delayMs = 0, children }: PopInProps): ReactNode {
  const scale = useSharedValue(0);
  useEffect(() => {
    scale.set(withDelay(delayMs, withSpring(1, SPRING_CONFIG)));
  }, [delayMs, scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
