import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const FLIP_DURATION_MS = 280;

interface SideProps {
  rotation: SharedValue<number>;
  /** The value of `rotation`, in degrees, at which this side faces the player. */
  facingRotation: number;
  children: ReactNode;
}

function Side({ rotation, facingRotation, children }: SideProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const angle = rotation.get() - facingRotation;
    return {
      opacity: Math.abs(angle) < 90 ? 1 : 0,
      transform: [{ perspective: 500 }, { rotateY: `${angle}deg` }],
    };
  });
  return (
    <Animated.View
      aria-hidden
      style={[{ position: 'absolute', inset: 0, pointerEvents: 'none' }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface FlipViewProps {
  isFaceUp: boolean;
  face: ReactNode;
  back: ReactNode;
}

/** Fills its parent and turns about the vertical axis when `isFaceUp` changes. */
export function FlipView({ isFaceUp, face, back }: FlipViewProps): ReactNode {
  const targetRotation = isFaceUp ? 180 : 0;
  const rotation = useSharedValue(targetRotation);
  useEffect(() => {
    rotation.set(withTiming(targetRotation, { duration: FLIP_DURATION_MS }));
  }, [rotation, targetRotation]);

  return (
    <>
      <Side rotation={rotation} facingRotation={0}>
        {back}
      </Side>
      <Side rotation={rotation} facingRotation={180}>
        {face}
      </Side>
    </>
  );
}
