import { useCallback, useEffect, useState } from 'react';
import { useLanguage } from '../../../../i18n/language-context';
import { useDependencies } from '../../../../ports/dependencies';
import { useRequest, type Request } from '../../../../services/requests';
import { useFailureToast } from '../../../../ui';
import {
  countDownloadedPages,
  deleteStoryDownload,
  downloadStory,
  type StoryEdition,
} from './story-downloads';

export interface StoryDownload {
  downloadedPageCount: number;
  state: Request<StoryEdition, void>['state'];
  startDownload: () => void;
  /** Cancels the download and deletes the pages that it has saved. */
  removeDownload: () => void;
}

export function useStoryDownload(storyId: string): StoryDownload {
  const dependencies = useDependencies();
  const language = useLanguage();
  const showFailure = useFailureToast();
  const [downloadedPageCount, setDownloadedPageCount] = useState(0);

  const refreshCount = useCallback(() => {
    countDownloadedPages(dependencies, { storyId, language }).then(
      setDownloadedPageCount,
      showFailure,
    );
  }, [dependencies, language, showFailure, storyId]);
  useEffect(refreshCount, [refreshCount]);

  const request = useRequest((edition: StoryEdition, signal) =>
    downloadStory(dependencies, edition, { signal, onPageSaved: refreshCount }),
  );

  function removeDownload(): void {
    request.reset();
    deleteStoryDownload(dependencies, { storyId, language }).then(refreshCount, showFailure);
  }

  return {
    downloadedPageCount,
    state: request.state,
    startDownload: () => request.start({ storyId, language }),
    removeDownload,
  };
}
