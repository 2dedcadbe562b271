import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../i18n/format-duration';
import { useLanguage } from '../../../i18n/language-context';
import { Card, Column, Icon, Row, Text } from '../../../ui';
import { GameResult, type SavedScore, useGameLabels } from '../common';
import { computeSpeedBonus, countStars, type ScrambleRound } from './scramble-round';
import { computePuzzlePoints } from './word-puzzle';

interface ResultViewProps {
  savedScore: SavedScore;
  round: ScrambleRound;
  elapsedSeconds: number;
  onPlayAgain: () => void;
  onChangeLevel: () => void;
}

export function ResultView({
  savedScore,
  round,
  elapsedSeconds,
  onPlayAgain,
  onChangeLevel,
}: ResultViewProps): ReactNode {
  const { t } = useTranslation('play/word-scramble');
  const gameLabels = useGameLabels();
  const language = useLanguage();
  const speedBonus = computeSpeedBonus(round, elapsedSeconds);
  return (
    <GameResult
      savedScore={savedScore}
      screenTitle={t('title')}
      headline={t('finished')}
      statistics={[
        { label: gameLabels.time, value: formatDuration(elapsedSeconds) },
        { label: t('speedBonus'), value: speedBonus.toLocaleString(language) },
      ]}
      onPlayAgain={onPlayAgain}
      starCount={countStars(round)}
      isBestPerLevel
      secondaryAction={{ label: t('changeLevel'), onPress: onChangeLevel }}
    >
      <Card>
        {round.puzzles.map((puzzle) => (
          <Row key={puzzle.word.id} accessible>
            <Icon icon={puzzle.hintCount > 0 ? Lightbulb : Check} size={18} color="primary" />
            <Column align="flex-start" fills>
              <Text variant="label">{puzzle.word.text}</Text>
            </Column>
            <Text variant="caption" color="textMuted">
              {gameLabels.formatPoints(computePuzzlePoints(puzzle))}
            </Text>
          </Row>
        ))}
      </Card>
    </GameResult>
  );
}
