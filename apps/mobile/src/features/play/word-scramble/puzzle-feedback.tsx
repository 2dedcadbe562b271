import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, useAnnouncement } from '../../../ui';
import {
  computePuzzlePoints,
  getPuzzleStatus,
  listPlacedLetters,
  type WordPuzzle,
} from './word-puzzle';

export function PuzzleFeedback({ puzzle }: { puzzle: WordPuzzle }): ReactNode {
  const { t } = useTranslation('play/word-scramble');
  // Urdu letters change shape when they join, so the answer is also shown as running text.
  const answer = listPlacedLetters(puzzle).join('');
  const feedbackByStatus = {
    incomplete: { color: 'textMuted', message: answer || t('instruction') },
    wrong: { color: 'danger', message: t('wrong') },
    solved: {
      color: 'success',
      message: t('solved', { word: answer, score: computePuzzlePoints(puzzle) }),
    },
  } as const;
  const { color, message } = feedbackByStatus[getPuzzleStatus(puzzle)];
  useAnnouncement(message);
  return (
    <Text variant="label" color={color} isCentered>
      {message}
    </Text>
  );
}
