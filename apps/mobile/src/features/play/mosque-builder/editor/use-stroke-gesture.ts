import { useMemo, type Dispatch } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getCellIndex } from '../mosque-grid';
import type { EditorAction } from './editor-reducer';

function findCellIndex({ x, y }: { x: number; y: number }, cellSize: number): number | undefined {
  'worklet';
  return getCellIndex(Math.floor(x / cellSize), Math.floor(y / cellSize));
}

/** A drag over the grid. It dispatches once for each cell that it enters, not once a frame. */
export function useStrokeGesture(cellSize: number, dispatch: Dispatch<EditorAction>): PanGesture {
  const lastCellIndex = useSharedValue<number | undefined>(undefined);
  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId('mosque-stroke')
        .maxPointers(1)
        .onBegin((event) => lastCellIndex.set(findCellIndex(event, cellSize)))
        .onStart(() => {
          const cellIndex = lastCellIndex.get();
          if (cellIndex !== undefined) scheduleOnRN(dispatch, { type: 'startStroke', cellIndex });
        })
        .onUpdate((event) => {
          const cellIndex = findCellIndex(event, cellSize);
          if (cellIndex === undefined || cellIndex === lastCellIndex.get()) return;
          lastCellIndex.set(cellIndex);
          scheduleOnRN(dispatch, { type: 'extendStroke', cellIndex });
        }),
    [cellSize, dispatch, lastCellIndex],
  );
}
