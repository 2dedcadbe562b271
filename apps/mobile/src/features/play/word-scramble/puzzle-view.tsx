import Delete from 'lucide-react-native/icons/delete';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  DiscardGuard,
  HeroPanel,
  Icon,
  IconButton,
  Row,
  Screen,
  spacing,
  Text,
} from '../../../ui';
import { useGameLabels } from '../common';
import { AnswerSlots } from './answer-slots';
import { PuzzleFeedback } from './puzzle-feedback';
import {
  computeWordPoints,
  isRoundComplete,
  type ScrambleAction,
  type ScrambleRound,
} from './scramble-round';
import { ScrambledTiles } from './scrambled-tiles';
import { getPuzzleStatus, type WordPuzzle } from './word-puzzle';

interface PuzzleViewProps {
  round: ScrambleRound;
  puzzle: WordPuzzle;
  dispatch: (action: ScrambleAction) => void;
}

function CluePanel({ round, puzzle }: Omit<PuzzleViewProps, 'dispatch'>): ReactNode {
  const { t } = useTranslation('play/word-scramble');
  const gameLabels = useGameLabels();
  const progressLabel = t('progress', {
    position: round.puzzleIndex + 1,
    total: round.puzzles.length,
  });
  return (
    <HeroPanel style={{ flexGrow: 1, gap: spacing.xs, padding: spacing.lg }}>
      <Row justify="space-between">
        <Row accessible role="img" aria-label={progressLabel} gap="xs">
          {round.puzzles.map(getPuzzleStatus).map((status, index) => (
            <Icon key={index} icon={Star} color="ornament" isFilled={status === 'solved'} />
          ))}
        </Row>
        <Text variant="caption" weight="bold" color="onHero">
          {gameLabels.formatPoints(computeWordPoints(round))}
        </Text>
      </Row>
      <Column justify="center" style={{ flexGrow: 1 }}>
        <Text role="heading" variant="lead" weight="medium" color="onHero" isCentered>
          {puzzle.word.clue}
        </Text>
      </Column>
    </HeroPanel>
  );
}

function PuzzleActions({ round, puzzle, dispatch }: PuzzleViewProps): ReactNode {
  const { t } = useTranslation('play/word-scramble');
  const gameLabels = useGameLabels();
  if (getPuzzleStatus(puzzle) === 'solved') {
    const label = puzzle === round.puzzles.at(-1) ? gameLabels.showResult : t('nextWord');
    return <Button label={label} onPress={() => dispatch({ type: 'advanceWord' })} />;
  }

  const placedCount = puzzle.placedIndexes.length;
  const hasRemovableLetters = placedCount > puzzle.lockedCount;
  return (
    <Row gap="sm">
      <Button
        variant="secondary"
        icon={Lightbulb}
        label={t('hint')}
        onPress={() => dispatch({ type: 'revealLetter' })}
      />
      <Row gap="sm" justify="flex-end" fills>
        <IconButton
          variant="secondary"
          icon={RotateCcw}
          label={t('clear')}
          isDisabled={!hasRemovableLetters}
          onPress={() => dispatch({ type: 'clearLetters' })}
        />
        <IconButton
          variant="secondary"
          icon={Delete}
          label={t('removeLast')}
          isDirectional
          isDisabled={!hasRemovableLetters}
          onPress={() => dispatch({ type: 'removeLetter', slotIndex: placedCount - 1 })}
        />
      </Row>
    </Row>
  );
}

export function PuzzleView({ round, puzzle, dispatch }: PuzzleViewProps): ReactNode {
  const { t } = useTranslation('play/word-scramble');
  return (
    <Screen
      title={t('title')}
      footer={<PuzzleActions round={round} puzzle={puzzle} dispatch={dispatch} />}
    >
      <CluePanel round={round} puzzle={puzzle} />
      <Column gap="sm" justify="space-evenly" style={{ flexGrow: 1 }}>
        <Column gap="sm">
          <AnswerSlots
            puzzle={puzzle}
            onRemove={(slotIndex) => dispatch({ type: 'removeLetter', slotIndex })}
          />
          <PuzzleFeedback puzzle={puzzle} />
        </Column>
        <ScrambledTiles
          puzzle={puzzle}
          onPlace={(tileIndex) => dispatch({ type: 'placeTile', tileIndex })}
        />
      </Column>
      <DiscardGuard
        hasDraft={computeWordPoints(round) > 0 && !isRoundComplete(round)}
        texts={t('discard', { returnObjects: true })}
      />
    </Screen>
  );
}
