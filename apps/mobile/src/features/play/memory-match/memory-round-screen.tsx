import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../i18n/format-duration';
import { useLanguage } from '../../../i18n/language-context';
import { Screen, Text } from '../../../ui';
import {
  computeStarCount,
  GameResult,
  LevelRoute,
  PopIn,
  StatisticsRow,
  useGameLabels,
} from '../common';
import { CARD_SETS, type CardSet } from './card-sets';
import { MemoryBoard } from './memory-board';
import { countMoves, PAIR_COUNT } from './memory-reducer';
import { useMemoryRound } from './use-memory-round';

const PICKER_ROUTE = '/memory-match';

interface MemoryRoundProps {
  cardSet: CardSet;
  onPlayAgain: () => void;
}

function MemoryRound({ cardSet, onPlayAgain }: MemoryRoundProps): ReactNode {
  const { t } = useTranslation('play/memory-match');
  const gameLabels = useGameLabels();
  const title = cardSet.title[useLanguage()];
  const { state, elapsedSeconds, savedScore, isResultVisible, flipCard } = useMemoryRound(cardSet);
  const moves = { label: t('moves'), value: String(countMoves(state)) };
  const pairs = { label: t('pairs'), value: `${state.matchedMotifs.length}/${PAIR_COUNT}` };
  const time = { label: gameLabels.time, value: formatDuration(elapsedSeconds) };
  const lastMatch = state.matchedMotifs.at(-1);

  if (isResultVisible) {
    return (
      <GameResult
        savedScore={savedScore}
        starCount={computeStarCount(savedScore.score)}
        isBestPerLevel
        screenTitle={title}
        headline={t('complete')}
        statistics={[moves, time]}
        onPlayAgain={onPlayAgain}
        secondaryAction={{ label: t('otherCards'), onPress: () => router.dismissTo(PICKER_ROUTE) }}
      />
    );
  }
  return (
    <Screen title={title} layout="fixed">
      <StatisticsRow statistics={[moves, pairs, time]} />
      <MemoryBoard state={state} cardSet={cardSet} onFlip={flipCard} />
      <PopIn key={lastMatch}>
        <Text variant="label" color={lastMatch ? 'success' : 'textMuted'} isCentered>
          {lastMatch ? t('match', { name: gameLabels.getMotifName(lastMatch) }) : t('prompt')}
        </Text>
      </PopIn>
    </Screen>
  );
}

export function MemoryRoundScreen(): ReactNode {
  return (
    <LevelRoute
      levels={CARD_SETS}
      pickerRoute={PICKER_ROUTE}
      renderRound={(cardSet, restartRound) => (
        <MemoryRound cardSet={cardSet} onPlayAgain={restartRound} />
      )}
    />
  );
}
