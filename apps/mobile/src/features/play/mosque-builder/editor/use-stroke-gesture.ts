import { useMemo, type Dispatch } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { EditorAction } from './editor-reducer';
import { listCrossedCells, type Point } from './list-crossed-cells';

/** A drag over the grid. It dispatches once for each cell that it crosses, also between frames. */
export function useStrokeGesture(cellSize: number, dispatch: Dispatch<EditorAction>): PanGesture {
  const lastPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const lastCellIndex = useSharedValue<number | undefined>(undefined);
  return useMemo(() => {
    function extendStroke({ x, y }: Point): void {
      'worklet';
      for (const cellIndex of listCrossedCells(lastPoint.get(), { x, y }, cellSize)) {
        if (cellIndex === lastCellIndex.get()) continue;
        const type = lastCellIndex.get() === undefined ? 'startStroke' : 'extendStroke';
        lastCellIndex.set(cellIndex);
        scheduleOnRN(dispatch, { type, cellIndex });
      }
      lastPoint.set({ x, y });
    }

    return Gesture.Pan()
      .withTestId('mosque-stroke')
      .maxPointers(1)
      .onBegin(({ x, y }) => {
        lastPoint.set({ x, y });
        lastCellIndex.set(undefined);
      })
      .onStart(extendStroke)
      .onUpdate(extendStroke);
  }, [cellSize, dispatch, lastCellIndex, lastPoint]);
}
