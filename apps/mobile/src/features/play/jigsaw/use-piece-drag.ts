import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PIECE_EXTENT } from './piece-paths';
import {
  centerSquare,
  findCellIndex,
  getCellFrame,
  type Rectangle,
  type PuzzleLayout,
} from './puzzle-layout';
import type { PieceMove } from './puzzle-reducer';

const MIN_DRAG_DISTANCE = 6;
const SLOT_PADDING = 3;
const SNAP_TIMING = { duration: 110 };
const RETURN_TIMING = { duration: 260 };

interface PieceDragOptions {
  pieceIndex: number;
  slotFrame: Rectangle;
  layout: PuzzleLayout;
  /** Not called for a drop outside the board. */
  onDrop: (move: PieceMove) => void;
}

interface PieceDrag {
  gesture: PanGesture;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Runs on the UI thread: the piece grows to board scale, follows the finger, then snaps or returns. */
export function usePieceDrag({
  pieceIndex,
  slotFrame,
  layout,
  onDrop,
}: PieceDragOptions): PieceDrag {
  const offset = useSharedValue({ x: 0, y: 0 });
  const liftProgress = useSharedValue(0);

  const { cellSize, slotHeight } = layout;
  const trayScale = (slotHeight - 2 * SLOT_PADDING) / (cellSize * PIECE_EXTENT);
  const origin = centerSquare(slotFrame, cellSize);
  const target = getCellFrame(layout, pieceIndex);

  const gesture = Gesture.Pan()
    .withTestId(`piece-${pieceIndex}`)
    .minDistance(MIN_DRAG_DISTANCE)
    .onStart(() => {
      liftProgress.set(withTiming(1, SNAP_TIMING));
    })
    .onUpdate(({ translationX, translationY }) => {
      offset.set({ x: translationX, y: translationY });
    })
    .onEnd(({ translationX, translationY }, isReleased) => {
      const centerX = origin.left + cellSize / 2 + translationX;
      const centerY = origin.top + cellSize / 2 + translationY;
      const cellIndex = isReleased ? findCellIndex(layout, centerX, centerY) : undefined;
      if (cellIndex === pieceIndex) {
        const targetOffset = { x: target.left - origin.left, y: target.top - origin.top };
        offset.set(
          withTiming(targetOffset, SNAP_TIMING, () => {
            scheduleOnRN(onDrop, { pieceIndex, cellIndex });
          }),
        );
        return;
      }
      offset.set(withTiming({ x: 0, y: 0 }, RETURN_TIMING));
      liftProgress.set(withTiming(0, RETURN_TIMING));
      if (cellIndex !== undefined) scheduleOnRN(onDrop, { pieceIndex, cellIndex });
    });

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => ({
    zIndex: liftProgress.get() > 0 ? 2 : 1,
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: interpolate(liftProgress.get(), [0, 1], [trayScale, 1]) },
    ],
  }));

  return { gesture, animatedStyle };
}
