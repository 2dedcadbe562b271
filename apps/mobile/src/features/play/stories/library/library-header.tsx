import { findStory, listStories } from '@companion/stories/catalog';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, HeroPanel, Text } from '../../../../ui';
import type { StoryProgress } from '../record-kinds';
import { StoryRow } from '../story-row';

/** `allProgress` has the most recently read story first. */
export function LibraryHeader({ allProgress }: { allProgress: StoryProgress[] }): ReactNode {
  const { t } = useTranslation('play/stories');
  const finishedCount = allProgress.filter(({ finished }) => finished).length;
  const latestProgress = allProgress.find(({ page }) => page > 0);
  const latestStory = latestProgress && findStory(latestProgress.storyId);
  return (
    <Column>
      <HeroPanel>
        <Column gap="xs">
          <Text variant="heading" color="onHero">
            {t('introduction')}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {finishedCount > 0
              ? t('finishedTotal', { finished: finishedCount, total: listStories().length })
              : t('invitation')}
          </Text>
        </Column>
      </HeroPanel>
      {latestStory && (
        <StoryRow
          story={latestStory}
          caption={t('continueReading')}
          onPress={() => router.push(`/stories/${latestStory.id}`)}
        />
      )}
    </Column>
  );
}
