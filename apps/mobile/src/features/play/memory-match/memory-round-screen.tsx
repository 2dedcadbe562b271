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
  RoundGuard,
  StatisticsRow,
  useGameLabels,
} from '../common';
import { CARD_SETS, type CardSet } from './card-sets';
import { MatchedNames } from './matched-names';
import { MemoryBoard } from './memory-board';
import { countMoves, isRoundComplete, PAIR_COUNT } from './memory-reducer';
import { useMemoryRound } from './use-memory-round';
import { usePairName } from './use-pair-name';

const PICKER_ROUTE = '/memory-match';

interface MemoryRoundProps {
  cardSet: CardSet;
  onPlayAgain: () => void;
}

function MemoryRound({ cardSet, onPlayAgain }: MemoryRoundProps): ReactNode {
  const { t } = useTranslation('play/memory-match');
  const gameLabels = useGameLabels();
  const getPairName = usePairName();
  const title = cardSet.title[useLanguage()];
  const { state, elapsedSeconds, savedScore, isResultVisible, flipCard } = useMemoryRound(cardSet);
  const moves = { label: t('moves'), value: String(countMoves(state)) };
  const pairs = { label: t('pairs'), value: `${state.matchedPairs.length}/${PAIR_COUNT}` };
  const time = { label: gameLabels.time, value: formatDuration(elapsedSeconds) };
  const lastMatch = state.matchedPairs.at(-1);
  const prompt = typeof cardSet.deck === 'string' ? t(`deckPrompts.${cardSet.deck}`) : t('prompt');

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
      >
        {cardSet.deck === 'namesOfAllah' && <MatchedNames pairs={state.matchedPairs} />}
      </GameResult>
    );
  }
  return (
    <Screen title={title} layout="fixed">
      <StatisticsRow statistics={[moves, pairs, time]} />
      <MemoryBoard state={state} cardSet={cardSet} onFlip={flipCard} />
      <PopIn key={state.matchedPairs.length}>
        <Text variant="label" color={lastMatch ? 'success' : 'textMuted'} isCentered>
          {lastMatch ? t('match', { name: getPairName(lastMatch) }) : prompt}
        </Text>
      </PopIn>
      <RoundGuard isInProgress={countMoves(state) > 0 && !isRoundComplete(state)} />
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
