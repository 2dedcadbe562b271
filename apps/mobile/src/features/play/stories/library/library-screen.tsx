import { listStories } from '@companion/stories/catalog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { LoadingState, Notice, Screen, spacing } from '../../../../ui';
import { useStoryProgress } from '../use-story-progress';
import { LibraryHeader } from './library-header';
import { StoryTile } from './story-tile';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation('play/stories');
  const allProgress = useStoryProgress();
  return (
    <Screen title={t('title')} layout="bare">
      {allProgress ? (
        <FlatList
          data={listStories()}
          numColumns={2}
          columnWrapperStyle={{ gap: spacing.md }}
          contentContainerStyle={{ gap: spacing.md, padding: spacing.lg }}
          ListHeaderComponent={<LibraryHeader allProgress={allProgress} />}
          ListFooterComponent={<Notice message={t('retellingNote')} />}
          renderItem={({ item: story }) => (
            <StoryTile
              story={story}
              progress={allProgress.find(({ storyId }) => storyId === story.id)}
            />
          )}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
