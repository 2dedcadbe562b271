import type { Story } from '@companion/stories/story-schema';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useLanguage } from '../../../../i18n/language-context';
import { getRetryTime } from '../../../../ports/api-error';
import type { Playback } from '../../../../ports/audio-player';
import { useDependencies } from '../../../../ports/dependencies';
import { useHeldAudioSession } from '../../../../services/audio-session';
import { classifyError, type RequestErrorCode } from '../../../../services/requests';
import { useIsScreenActive } from '../../../../ui/use-is-screen-active';
import { useNarrationLoader } from './use-narration-loader';

type NarrationState =
  | { status: 'stopped' | 'loading' | 'playing' | 'paused' }
  | { status: 'error'; code: RequestErrorCode; retryTime?: number };

export interface NarrationControls {
  state: NarrationState;
  play: () => void;
  /** Cancels the download when the audio is still loading. */
  pause: () => void;
}

interface NarrationListener {
  /** `fraction` is the share of the page that has been spoken. */
  onProgress: (fraction: number) => void;
  onPageEnd: () => void;
}

/** Narrates the page at `pageIndex`, and continues on each new page until it is paused. */
export function useNarration(
  story: Story,
  pageIndex: number,
  { onProgress, onPageEnd }: NarrationListener,
): NarrationControls {
  const { audioPlayer, connectivity, fileStore, keepAwake } = useDependencies();
  const language = useLanguage();
  const loader = useNarrationLoader();
  const isScreenActive = useIsScreenActive();
  const playbackRef = useRef<Playback>(undefined);
  const [state, setState] = useState<NarrationState>({ status: 'stopped' });
  const isRunning = state.status === 'loading' || state.status === 'playing';
  const needsAudio = isRunning || state.status === 'paused';

  const [previousPageIndex, setPreviousPageIndex] = useState(pageIndex);
  if (pageIndex !== previousPageIndex) {
    setPreviousPageIndex(pageIndex);
    setState({ status: isRunning && pageIndex < story.pageCount ? 'loading' : 'stopped' });
  }

  function playNarration(): void {
    setState({ status: state.status === 'paused' ? 'playing' : 'loading' });
    playbackRef.current?.resume();
  }

  function pauseNarration(): void {
    if (isRunning) setState({ status: state.status === 'playing' ? 'paused' : 'stopped' });
    playbackRef.current?.pause();
  }

  useHeldAudioSession(isRunning, pauseNarration);

  const handlePageEnd = useEffectEvent(onPageEnd);
  const handleScreenExit = useEffectEvent(pauseNarration);

  const startPlayback = useEffectEvent((path: string) => {
    setState({ status: 'playing' });
    playbackRef.current = audioPlayer.playFile(fileStore.getUri(path), {
      onPlayingChange: (isPlaying) => setState({ status: isPlaying ? 'playing' : 'paused' }),
      onProgress,
      onFinish() {
        // A player can report a pause just before it reports the end.
        setState({ status: 'loading' });
        handlePageEnd();
      },
      onError(error) {
        console.warn(error);
        setState({ status: 'error', code: 'device_error' });
        // The file may be damaged, so a retry must download it again.
        fileStore.deleteFile(path).catch(console.warn);
      },
    });
  });

  useEffect(() => {
    if (!needsAudio) return;
    let isCurrent = true;

    async function narratePage(): Promise<void> {
      const request = { storyId: story.id, pageIndex, language };
      const path = await loader.loadAudio(request);
      if (!isCurrent) return;
      startPlayback(path);
      if (pageIndex + 1 === story.pageCount) return;
      // A failed prefetch is repeated, and then reported, when its page opens.
      loader.loadAudio({ ...request, pageIndex: pageIndex + 1 }).catch(() => undefined);
    }

    narratePage().catch(async (error: unknown) => {
      if (!isCurrent) return;
      const code = await classifyError(error, connectivity);
      setState({ status: 'error', code, retryTime: getRetryTime(error) });
    });
    return () => {
      isCurrent = false;
      playbackRef.current?.stop();
    };
  }, [connectivity, language, loader, needsAudio, pageIndex, story]);

  // A separate effect, so that a page turn does not abort the prefetch.
  useEffect(() => (needsAudio ? () => loader.abortDownload() : undefined), [loader, needsAudio]);
  useEffect(() => (isScreenActive ? () => handleScreenExit() : undefined), [isScreenActive]);
  useEffect(() => (isRunning ? keepAwake.acquireLock() : undefined), [isRunning, keepAwake]);

  return { state, play: playNarration, pause: pauseNarration };
}
