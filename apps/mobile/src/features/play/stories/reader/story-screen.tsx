import { findStory } from '@companion/stories/catalog';
import { loadStoryPages } from '@companion/stories/story-pages';
import type { Story } from '@companion/stories/story-schema';
import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../../i18n/language-context';
import { IconButton, LoadingState, Screen } from '../../../../ui';
import type { StoryProgress } from '../record-kinds';
import { formatProphetName } from '../format-prophet-name';
import { DownloadSheet } from '../narration/download-sheet';
import { useHasVoice } from '../narration/use-has-voice';
import { useNarration } from '../narration/use-narration';
import { useStoryDownload } from '../narration/use-story-download';
import { useStoryProgress } from '../use-story-progress';
import { Book } from './book';
import { ClosingPage } from './closing-page';
import { ReaderControls } from './reader-controls';
import { TextPage, type TextPageHandle } from './text-page';
import { useCurrentPage } from './use-current-page';

interface StoryReaderProps {
  story: Story;
  savedProgress: StoryProgress | undefined;
}

function StoryReader({ story, savedProgress }: StoryReaderProps): ReactNode {
  const { t } = useTranslation('play/stories');
  const language = useLanguage();
  const { pageIndex, openPage } = useCurrentPage(story, savedProgress);
  const openPageRef = useRef<TextPageHandle>(null);
  const hasVoice = useHasVoice();
  const narration = useNarration(story, pageIndex, {
    onProgress: (fraction) => openPageRef.current?.scrollToFraction(fraction),
    onPageEnd: () => openPage(pageIndex + 1),
  });
  const download = useStoryDownload(story.id);
  const [isDownloadSheetOpen, setIsDownloadSheetOpen] = useState(false);

  function openDownloadSheet(): void {
    narration.pause();
    setIsDownloadSheetOpen(true);
  }

  function renderPage(index: number): ReactNode {
    const page = loadStoryPages(story.id)[index];
    return page ? (
      <TextPage
        ref={index === pageIndex ? openPageRef : undefined}
        page={page}
        onOpenSource={narration.pause}
      />
    ) : (
      <ClosingPage story={story} onReadAgain={() => openPage(0)} />
    );
  }

  return (
    <Screen
      title={formatProphetName(story, language)}
      layout="bare"
      headerAction={
        hasVoice && (
          <IconButton
            icon={download.downloadedPageCount === story.pageCount ? CircleCheck : Download}
            label={t('download.title')}
            onPress={openDownloadSheet}
          />
        )
      }
      footer={
        <ReaderControls
          story={story}
          pageIndex={pageIndex}
          narration={hasVoice ? narration : undefined}
          onOpenPage={openPage}
        />
      }
    >
      {/* The back swipe of iOS would take the drag that turns a page. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Book
        pageIndex={pageIndex}
        pageCount={story.pageCount + 1}
        onOpenPage={openPage}
        renderPage={renderPage}
      />
      {isDownloadSheetOpen && (
        <DownloadSheet
          download={download}
          pageCount={story.pageCount}
          onClose={() => setIsDownloadSheetOpen(false)}
        />
      )}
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
