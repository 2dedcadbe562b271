import { Redirect, useLocalSearchParams, type Href } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';

interface LevelRouteProps<Level> {
  levels: readonly Level[];
  /** Opened when the route's `level` parameter matches none of `levels`. */
  pickerRoute: Href;
  renderRound: (level: Level, restartRound: () => void) => ReactNode;
}

/** Renders a round of the level in the route. `restartRound` remounts it, which resets its state. */
export function LevelRoute<Level extends { level: number }>({
  levels,
  pickerRoute,
  renderRound,
}: LevelRouteProps<Level>): ReactNode {
  const parameters = useLocalSearchParams<{ level: string }>();
  const [roundIndex, setRoundIndex] = useState(0);
  const selectedLevel = levels.find(({ level }) => String(level) === parameters.level);

  if (!selectedLevel) return <Redirect href={pickerRoute} />;
  return (
    <Fragment key={`${selectedLevel.level}:${roundIndex}`}>
      {renderRound(selectedLevel, () => setRoundIndex(roundIndex + 1))}
    </Fragment>
  );
}
