import { useEffect, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { CityPosition } from '../city-plan';
import {
  CITY_HEIGHT,
  CITY_WIDTH,
  clampCamera,
  getBlockFrame,
  panCamera,
  zoomCamera,
  type Camera,
  type Size,
} from './city-geometry';

const TRANSITION = { duration: 450, easing: Easing.out(Easing.cubic) };

/** A released pan continues as far as its velocity covers in this time. */
const MOMENTUM_SECONDS = 0.15;

export interface CameraTarget extends CityPosition {
  zoom: number;
}

interface CityCamera {
  gesture: SimultaneousGesture;
  /** For a view of the city's size at the top left of the viewport. */
  cityStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  multiplyZoom: (factor: number) => void;
}

function computeTargetCamera(target: CameraTarget, viewport: Size): Camera {
  const { left, top, width, height } = getBlockFrame(target);
  return clampCamera({ x: left + width / 2, y: top + height / 2, zoom: target.zoom }, viewport);
}

/** Pans and zooms on the UI thread, and moves to `target` whenever its values change. */
export function useCityCamera({ width, height }: Size, target: CameraTarget): CityCamera {
  const viewport = useMemo(() => ({ width, height }), [width, height]);
  const camera = useSharedValue(computeTargetCamera(target, viewport));

  const { cityX, cityY, zoom } = target;
  useEffect(() => {
    camera.set(withTiming(computeTargetCamera({ cityX, cityY, zoom }, viewport), TRANSITION));
  }, [camera, cityX, cityY, zoom, viewport]);

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      camera.set(panCamera(camera.get(), viewport, { x: changeX, y: changeY }));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const offset = { x: velocityX * MOMENTUM_SECONDS, y: velocityY * MOMENTUM_SECONDS };
      camera.set(withTiming(panCamera(camera.get(), viewport, offset), TRANSITION));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    camera.set(zoomCamera(camera.get(), viewport, scaleChange, { x: focalX, y: focalY }));
  });

  const cityStyle = useAnimatedStyle<ViewStyle>(() => {
    const { x, y, zoom: scale } = camera.get();
    return {
      transform: [
        { translateX: (width - CITY_WIDTH) / 2 + (CITY_WIDTH / 2 - x) * scale },
        { translateY: (height - CITY_HEIGHT) / 2 + (CITY_HEIGHT / 2 - y) * scale },
        { scale },
      ],
    };
  });

  function multiplyZoom(factor: number): void {
    const center = { x: width / 2, y: height / 2 };
    camera.set(withTiming(zoomCamera(camera.get(), viewport, factor, center), TRANSITION));
  }

  return { gesture: Gesture.Simultaneous(pan, pinch), cityStyle, multiplyZoom };
}
