import { findStory } from '@companion/stories/catalog';
import { loadStoryPages } from '@companion/stories/story-pages';
import type { Story } from '@companion/stories/story-schema';
import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLanguage } from '../../../../i18n/language-context';
import { LoadingState, Screen } from '../../../../ui';
import type { StoryProgress } from '../record-kinds';
import { formatProphetName } from '../format-prophet-name';
import { useStoryProgress } from '../use-story-progress';
import { Book } from './book';
import { ClosingPage } from './closing-page';
import { ReaderControls } from './reader-controls';
import { TextPage } from './text-page';
import { useCurrentPage } from './use-current-page';

interface StoryReaderProps {
  story: Story;
  savedProgress: StoryProgress | undefined;
}

function StoryReader({ story, savedProgress }: StoryReaderProps): ReactNode {
  const language = useLanguage();
  const { pageIndex, openPage } = useCurrentPage(story, savedProgress);

  function renderPage(index: number): ReactNode {
    const page = loadStoryPages(story.id)[index];
    return page ? (
      <TextPage page={page} />
    ) : (
      <ClosingPage story={story} onReadAgain={() => openPage(0)} />
    );
  }

  return (
    <Screen
      title={formatProphetName(story, language)}
      layout="bare"
      footer={<ReaderControls story={story} pageIndex={pageIndex} onOpenPage={openPage} />}
    >
      {/* The back swipe of iOS would take the drag that turns a page. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Book
        pageIndex={pageIndex}
        pageCount={story.pageCount + 1}
        onOpenPage={openPage}
        renderPage={renderPage}
      />
    </Screen>
  );
}

export function StoryScreen(): ReactNode {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  const allProgress = useStoryProgress();
  const story = findStory(storyId);
  if (!story) return <Redirect href="/stories" />;
  if (!allProgress) return <LoadingState />;

  const savedProgress = allProgress.find((progress) => progress.storyId === storyId);
  return <StoryReader key={storyId} story={story} savedProgress={savedProgress} />;
}
