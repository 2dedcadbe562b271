import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LevelRoute } from '../common';
import { PuzzleView } from './puzzle-view';
import { ResultView } from './result-view';
import { getCurrentPuzzle } from './scramble-round';
import { useScrambleRound } from './use-scramble-round';
import { LEVELS, type Level } from './word-lists';

const PICKER_ROUTE = '/word-scramble';

function RoundView({ level, onPlayAgain }: { level: Level; onPlayAgain: () => void }): ReactNode {
  const { round, elapsedSeconds, savedScore, dispatch } = useScrambleRound(level);
  const puzzle = getCurrentPuzzle(round);
  if (puzzle) return <PuzzleView round={round} puzzle={puzzle} dispatch={dispatch} />;
  return (
    <ResultView
      savedScore={savedScore}
      round={round}
      elapsedSeconds={elapsedSeconds}
      onPlayAgain={onPlayAgain}
      onChangeLevel={() => router.dismissTo(PICKER_ROUTE)}
    />
  );
}

export function ScrambleRoundScreen(): ReactNode {
  return (
    <LevelRoute
      levels={LEVELS.map((level) => ({ level }))}
      pickerRoute={PICKER_ROUTE}
      renderRound={({ level }, restartRound) => (
        <RoundView level={level} onPlayAgain={restartRound} />
      )}
    />
  );
}
