import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import { HeroPanel, Screen, Text, useFormatBytes } from '../../../ui';
import {
  MAX_NARRATION_BYTE_COUNT,
  NARRATION_DIRECTORY,
  STORY_DOWNLOAD_DIRECTORY,
} from '../../play/stories';
import { StoredRecitations, useRecitationByteCount } from '../../worship/recitation';
import { StoryAudioSection } from './story-audio-section';
import { useStoredDirectory } from './use-stored-directory';

export function StorageScreen(): ReactNode {
  const { t } = useTranslation('settings/storage');
  const { downloadStore } = useDependencies();
  const formatBytes = useFormatBytes();
  const stories = useStoredDirectory(STORY_DOWNLOAD_DIRECTORY);
  const narration = useStoredDirectory(NARRATION_DIRECTORY);
  const totalByteCount = useRecitationByteCount() + stories.byteCount + narration.byteCount;
  return (
    <Screen title={t('title')}>
      <HeroPanel>
        <Text variant="title" color="onHero">
          {t('used', { size: formatBytes(totalByteCount) })}
        </Text>
        <Text color="onHeroMuted">
          {t('free', { size: formatBytes(downloadStore.getFreeByteCount()) })}
        </Text>
      </HeroPanel>
      <StoredRecitations />
      <StoryAudioSection
        {...stories}
        title={t('stories.title')}
        description={t('stories.description')}
        deleteLabel={t('stories.delete')}
      />
      <StoryAudioSection
        {...narration}
        title={t('narration.title')}
        description={t('narration.description', { size: formatBytes(MAX_NARRATION_BYTE_COUNT) })}
        deleteLabel={t('narration.delete')}
      />
    </Screen>
  );
}
