import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { LevelRoute } from '../common';
import { GRID_SIZES } from './grid';
import { PuzzleRound } from './puzzle-round';
import { useRouteLandmark } from './use-route-landmark';

const LEVELS = GRID_SIZES.map((gridSize) => ({ level: gridSize }));

export function PuzzleScreen(): ReactNode {
  const landmark = useRouteLandmark();
  if (!landmark) return <Redirect href="/jigsaw" />;

  return (
    <>
      {/* On iOS the swipe-back gesture would take over a drag that starts near the edge. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <LevelRoute
        key={landmark.id}
        levels={LEVELS}
        pickerRoute="/jigsaw"
        renderRound={({ level }, restartRound) => (
          <PuzzleRound landmark={landmark} gridSize={level} onPlayAgain={restartRound} />
        )}
      />
    </>
  );
}
