import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 4;

/** Fills its parent. Two fingers zoom and move the image, which returns when they lift. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactNode {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onUpdate((event) => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onFinalize(() => scale.set(withTiming(1)));
  const pan = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .onUpdate((event) => {
      offsetX.set(event.translationX);
      offsetY.set(event.translationY);
    })
    .onFinalize(() => {
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <Animated.View style={[{ flex: 1, zIndex: 1 }, zoomStyle]}>
        <Image role="img" alt={label} source={{ uri }} resizeMode="contain" style={{ flex: 1 }} />
      </Animated.View>
    </GestureDetector>
  );
}
