import Crown from 'lucide-react-native/icons/crown';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import {
  Badge,
  Button,
  Card,
  Column,
  HeroPanel,
  Notice,
  Row,
  Screen,
  Text,
  useAnnouncement,
} from '../../../ui';
import { PopIn } from './pop-in';
import { ResultEmblem } from './result-emblem';
import { StarRating } from './star-rating';
import { StatisticsRow, type Statistic } from './statistics-row';
import { useBestScore } from './use-best-score';
import type { SavedScore } from './use-saved-score';

const NEW_BEST_DELAY_MS = 700;
/** Keeps the layout still while the best score loads. */
const BEST_SCORE_MIN_HEIGHT = 36;

interface GameResultProps {
  savedScore: SavedScore;
  screenTitle: string;
  headline: string;
  /** Figures of the round, such as moves and time. */
  statistics?: Statistic[];
  starCount?: number;
  /** Compares the score with the rounds at the same level instead of all rounds of the game. */
  isBestPerLevel?: boolean;
  onPlayAgain: () => void;
  /** A button beside "Play again". */
  secondaryAction?: { label: string; onPress: () => void };
  /** Drawn below the score. */
  children?: ReactNode;
}

/** The screen that ends a round. */
export function GameResult({
  savedScore,
  screenTitle,
  headline,
  statistics = [],
  starCount,
  isBestPerLevel = false,
  onPlayAgain,
  secondaryAction,
  children,
}: GameResultProps): ReactNode {
  const { t } = useTranslation(['play/common', 'common']);
  const { haptics } = useDependencies();
  const { game, level, score } = savedScore;
  const bestScore = useBestScore(game, isBestPerLevel ? level : undefined);
  const hasPoints = score > 0;
  const isNewBest = hasPoints && bestScore?.id === savedScore.id;
  const pointsLabel = t('points', { count: score });

  useAnnouncement(`${headline} ${pointsLabel}`);
  useEffect(() => {
    haptics.playEffect(hasPoints ? 'success' : 'impact');
  }, [haptics, hasPoints]);

  return (
    <Screen
      title={screenTitle}
      footer={
        <Row gap="sm" align="stretch">
          {secondaryAction && (
            <Button variant="secondary" {...secondaryAction} style={{ flex: 1 }} />
          )}
          <Button label={t('playAgain')} onPress={onPlayAgain} style={{ flex: 1 }} />
        </Row>
      }
    >
      {savedScore.hasFailed && (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          title={t('saveFailed.title')}
          message={t('saveFailed.message')}
        >
          <Button variant="secondary" label={t('common:retry')} onPress={savedScore.retrySave} />
        </Notice>
      )}
      <HeroPanel style={{ flexGrow: children ? 0 : 1, justifyContent: 'center' }}>
        <Column align="center" gap="sm">
          <ResultEmblem hasPoints={hasPoints} />
          {starCount !== undefined && <StarRating starCount={starCount} size={40} />}
          <Column gap="none">
            <Text role="heading" variant="lead" color="onHero" isCentered>
              {headline}
            </Text>
            <Text variant="display" color="onHero" isCentered>
              {pointsLabel}
            </Text>
          </Column>
          <Column justify="center" style={{ minHeight: BEST_SCORE_MIN_HEIGHT }}>
            {isNewBest && (
              <PopIn delayMs={NEW_BEST_DELAY_MS}>
                <Badge label={t('newBest')} icon={Crown} tone="success" />
              </PopIn>
            )}
            {!isNewBest && bestScore && bestScore.score > 0 && (
              <Text color="onHeroMuted" isCentered>
                {t('best', { score: bestScore.score })}
              </Text>
            )}
          </Column>
        </Column>
      </HeroPanel>
      {statistics.length > 0 && (
        <Card>
          <StatisticsRow statistics={statistics} />
        </Card>
      )}
      {children}
    </Screen>
  );
}
