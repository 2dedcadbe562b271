import { router } from 'expo-router';
import Mountain from 'lucide-react-native/icons/mountain';
import Sprout from 'lucide-react-native/icons/sprout';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  HeroPanel,
  ListGroup,
  ListRow,
  Row,
  Screen,
  spacing,
  Text,
  type IconGlyph,
  type Tone,
} from '../../../ui';
import { useBestScore, useGameLabels } from '../common';
import { LetterTile } from './letter-tile';
import { splitLetters } from './split-letters';
import { LEVELS, type Level } from './word-lists';

const LEVEL_APPEARANCES: Record<
  Level,
  { name: 'easy' | 'medium' | 'hard'; icon: IconGlyph; tone: Tone }
> = {
  1: { name: 'easy', icon: Sprout, tone: 'success' },
  2: { name: 'medium', icon: TreePalm, tone: 'primary' },
  3: { name: 'hard', icon: Mountain, tone: 'accent' },
};

function LevelRow({ level }: { level: Level }): ReactNode {
  const { t } = useTranslation('play/word-scramble');
  const gameLabels = useGameLabels();
  const bestScore = useBestScore('scramble', level);
  const { name, icon, tone } = LEVEL_APPEARANCES[level];
  return (
    <ListRow
      title={t(`levels.${name}.title`)}
      subtitle={
        bestScore ? gameLabels.formatBestScore(bestScore.score) : t(`levels.${name}.description`)
      }
      icon={icon}
      tone={tone}
      onPress={() => router.push(`/word-scramble/${level}`)}
    />
  );
}

export function ScrambleLevelScreen(): ReactNode {
  const { t } = useTranslation('play/word-scramble');
  return (
    <Screen title={t('title')}>
      <HeroPanel style={{ flexGrow: 1, justifyContent: 'center', gap: spacing.xl }}>
        <Row aria-hidden gap="sm" justify="center">
          {splitLetters(t('sampleWord')).map((letter, index) => (
            <View
              key={index}
              style={{ transform: [{ rotate: index % 2 === 0 ? '-7deg' : '6deg' }] }}
            >
              <LetterTile letter={letter} status="available" width={54} />
            </View>
          ))}
        </Row>
        <Text role="heading" variant="heading" color="onHero" isCentered>
          {t('tagline')}
        </Text>
      </HeroPanel>
      <ListGroup>
        {LEVELS.map((level) => (
          <LevelRow key={level} level={level} />
        ))}
      </ListGroup>
      <Text variant="caption" color="textMuted" isCentered>
        {t('rules')}
      </Text>
    </Screen>
  );
}
