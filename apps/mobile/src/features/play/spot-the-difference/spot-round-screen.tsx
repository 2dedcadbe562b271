import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../i18n/format-duration';
import { useLanguage } from '../../../i18n/language-context';
import { IconButton, Screen } from '../../../ui';
import { computeStarCount, GameResult, LevelRoute, RoundGuard, useGameLabels } from '../common';
import { RoundProgress } from './round-progress';
import type { Scene } from './scene-schema';
import { SCENES } from './scenes';
import { SpotBoard } from './spot-board';
import { isRoundComplete } from './spot-reducer';
import { useSpotRound } from './use-spot-round';

/** The last scene leads back to the first. */
function openNextScene(scene: Scene): void {
  const nextScene = SCENES[(SCENES.indexOf(scene) + 1) % SCENES.length];
  router.setParams({ level: String(nextScene?.level) });
}

interface SpotRoundProps {
  scene: Scene;
  onPlayAgain: () => void;
}

function SpotRound({ scene, onPlayAgain }: SpotRoundProps): ReactNode {
  const { t } = useTranslation('play/spot-the-difference');
  const gameLabels = useGameLabels();
  const title = scene.title[useLanguage()];
  const { state, elapsedSeconds, savedScore, isResultVisible, dispatch } = useSpotRound(scene);

  if (isResultVisible) {
    return (
      <GameResult
        savedScore={savedScore}
        starCount={computeStarCount(savedScore.score)}
        isBestPerLevel
        screenTitle={title}
        headline={t('complete')}
        statistics={[
          { label: gameLabels.time, value: formatDuration(elapsedSeconds) },
          { label: t('misses'), value: String(state.missCount) },
          { label: t('hints'), value: String(state.hintCount) },
        ]}
        onPlayAgain={onPlayAgain}
        secondaryAction={{ label: t('nextScene'), onPress: () => openNextScene(scene) }}
      />
    );
  }
  return (
    <Screen
      title={title}
      layout="fixed"
      headerAction={
        <IconButton
          label={t('showHint')}
          icon={Lightbulb}
          isDisabled={state.hintedIndex !== undefined}
          onPress={() => dispatch({ type: 'showHint' })}
        />
      }
    >
      <RoundProgress
        foundCount={state.foundIndexes.length}
        missCount={state.missCount}
        elapsedSeconds={elapsedSeconds}
      />
      <SpotBoard scene={scene} state={state} dispatch={dispatch} />
      <RoundGuard isInProgress={state.foundIndexes.length > 0 && !isRoundComplete(state)} />
    </Screen>
  );
}

export function SpotRoundScreen(): ReactNode {
  return (
    <LevelRoute
      levels={SCENES}
      pickerRoute="/spot-the-difference"
      renderRound={(scene, restartRound) => <SpotRound scene={scene} onPlayAgain={restartRound} />}
    />
  );
}
