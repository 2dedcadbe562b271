import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Direction } from '../i18n/languages';

const TURN_TIMING = { duration: 520, easing: Easing.out(Easing.quad) };
/** A drag must move this far sideways before it moves as far vertically, or it scrolls the text. */
const ACTIVATION_DISTANCE = 14;
/** The share of the window's width beyond which a released page completes its turn. */
const TURN_THRESHOLD = 0.3;
/** A flick counts as if the finger had kept its velocity for this long. */
const FLICK_PROJECTION_SECONDS = 0.2;

export interface PageTurnOptions {
  pageIndex: number;
  pageCount: number;
  onOpenPage: (pageIndex: number) => void;
}

interface PageTurn {
  /** The open page's index, with a fraction while a page turns. */
  position: SharedValue<number>;
  gesture: PanGesture;
}

export function usePageTurn(
  { pageIndex, pageCount, onOpenPage }: PageTurnOptions,
  direction: Direction,
): PageTurn {
  const { width } = useWindowDimensions();
  const forwardDistance = direction === 'rtl' ? width : -width;
  const position = useSharedValue(pageIndex);
  const previousIndex = Math.max(pageIndex - 1, 0);
  const nextIndex = Math.min(pageIndex + 1, pageCount - 1);

  useEffect(() => {
    // Only the adjacent pages are mounted, so a longer jump animates its last turn.
    position.set(clamp(position.get(), pageIndex - 1, pageIndex + 1));
    position.set(withTiming(pageIndex, TURN_TIMING));
  }, [pageIndex, position]);

  const gesture = Gesture.Pan()
    .withTestId('page-turn')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      position.set(clamp(pageIndex + translationX / forwardDistance, previousIndex, nextIndex));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const turnFraction = (translationX + velocityX * FLICK_PROJECTION_SECONDS) / forwardDistance;
      const adjacentIndex = turnFraction > 0 ? nextIndex : previousIndex;
      const targetIndex =
        isCompleted && Math.abs(turnFraction) > TURN_THRESHOLD ? adjacentIndex : pageIndex;
      position.set(withTiming(targetIndex, TURN_TIMING));
      if (targetIndex !== pageIndex) scheduleOnRN(onOpenPage, targetIndex);
    });

  return { position, gesture };
}
