import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { GRID_SIZES } from './grid';
import { PuzzleRound } from './puzzle-round';
import { useRouteLandmark } from './use-route-landmark';

export function PuzzleScreen(): ReactNode {
  const params = useLocalSearchParams();
  const landmark = useRouteLandmark();
  const gridSize = GRID_SIZES.find((size) => String(size) === params.gridSize);
  const [roundIndex, setRoundIndex] = useState(0);
  if (!landmark || !gridSize) return <Redirect href="/jigsaw" />;

  return (
    <>
      {/* On iOS the swipe-back gesture would take over a drag that starts near the edge. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <PuzzleRound
        key={`${landmark.id}:${gridSize}:${roundIndex}`}
        landmark={landmark}
        gridSize={gridSize}
        onPlayAgain={() => setRoundIndex(roundIndex + 1)}
      />
    </>
  );
}
