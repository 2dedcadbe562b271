import type { Story } from '@companion/stories/story-schema';
import { useRef, useState } from 'react';
import { useRecordStore } from '../../../../database/records';
import { useDependencies } from '../../../../ports/dependencies';
import { useFailureToast } from '../../../../ui';
import { storyProgressKind, type StoryProgress } from '../record-kinds';

interface CurrentPage {
  /** `story.pageCount` is the closing page, which follows the text. */
  pageIndex: number;
  openPage: (pageIndex: number) => void;
}

/** Saves each page turn. The closing page finishes the story, which then reopens at its start. */
export function useCurrentPage(
  story: Story,
  savedProgress: StoryProgress | undefined,
): CurrentPage {
  const { haptics } = useDependencies();
  const store = useRecordStore(storyProgressKind);
  const showFailure = useFailureToast();
  // An update of the app can shorten a story.
  const [pageIndex, setPageIndex] = useState(
    Math.min(savedProgress?.page ?? 0, story.pageCount - 1),
  );
  const isFinishedRef = useRef(savedProgress?.finished ?? false);

  function openPage(nextPageIndex: number): void {
    const isClosingPage = nextPageIndex === story.pageCount;
    if (isClosingPage) isFinishedRef.current = true;
    setPageIndex(nextPageIndex);
    haptics.playEffect(isClosingPage ? 'success' : 'selection');
    store
      .saveRecord(story.id, {
        page: isClosingPage ? 0 : nextPageIndex,
        finished: isFinishedRef.current,
      })
      .catch(showFailure);
  }

  return { pageIndex, openPage };
}
