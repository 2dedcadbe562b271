import type { ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS } from '../../../../ui/artwork';
import { useIsScreenActive } from '../../../../ui/use-is-screen-active';

const CAR_LENGTH = 22;
const MILLISECONDS_PER_PIXEL = 24;

interface CarProps {
  streetLength: number;
  /** The share of the street that the car has covered when it first appears. */
  initialProgress: number;
  color: string;
}

/** Drives along its street in a loop, without work on the JavaScript thread. */
export function Car({ streetLength, initialProgress, color }: CarProps): ReactNode {
  const isScreenActive = useIsScreenActive();
  const isMotionReduced = useReducedMotion();
  const durationMs = streetLength * MILLISECONDS_PER_PIXEL;
  return (
    <Animated.View
      style={{
        position: 'absolute',
        top: 16,
        animationName: {
          from: { transform: [{ translateX: -CAR_LENGTH }] },
          to: { transform: [{ translateX: streetLength }] },
        },
        animationDuration: durationMs,
        animationDelay: -durationMs * initialProgress,
        animationTimingFunction: 'linear',
        animationIterationCount: 'infinite',
        animationPlayState: isScreenActive && !isMotionReduced ? 'running' : 'paused',
      }}
    >
      <Svg width={CAR_LENGTH} height={11}>
        <Rect width={CAR_LENGTH} height={11} rx={4} fill={color} />
        <Rect x={3.5} y={1.5} width={13} height={8} rx={2.5} fill={ILLUSTRATION_COLORS.lapis} />
        <Rect x={6} y={1.5} width={7} height={8} fill={color} />
      </Svg>
    </Animated.View>
  );
}
