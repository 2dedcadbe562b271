import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useSelection } from '../../../database/use-selection';
import { useDependencies } from '../../../ports/dependencies';
import { useAudioSession } from '../../../services/audio-session';
import { useSettingValue } from '../../../services/preferences';
import {
  createDownloadManager,
  type Download,
  type DownloadManager,
} from './downloads/download-manager';
import {
  createRecitationPlayer,
  type PlaybackState,
  type RecitationPlayer,
} from './playback/recitation-player';
import { continuousPlaySetting, playbackRateSetting, reciterSetting } from './recitation-settings';
import { useRecitationLabels } from './use-recitation-labels';

interface Recitation {
  player: RecitationPlayer;
  downloadManager: DownloadManager;
}

const RecitationContext = createContext<Recitation | undefined>(undefined);

/** Sits above the navigator, so that playback and downloads outlive their screens. */
export function RecitationProvider({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const { connectivity } = dependencies;
  const audioSession = useAudioSession();
  const labels = useRecitationLabels();
  const reciterId = useSettingValue(reciterSetting);
  const rate = useSettingValue(playbackRateSetting);
  const isContinuous = useSettingValue(continuousPlaySetting);
  const options = useMemo(
    () => ({ labels, reciterId, rate, isContinuous }),
    [labels, reciterId, rate, isContinuous],
  );
  const [recitation] = useState(() => ({
    player: createRecitationPlayer(dependencies, audioSession, options),
    downloadManager: createDownloadManager(dependencies),
  }));
  const { player, downloadManager } = recitation;

  useEffect(() => player.setOptions(options), [player, options]);
  useEffect(() => {
    const unsubscribe = connectivity.subscribe((isOnline) => {
      if (isOnline) downloadManager.resumeInterrupted();
    });
    return () => {
      unsubscribe();
      player.stop();
      downloadManager.pauseAll();
    };
  }, [connectivity, player, downloadManager]);

  return <RecitationContext value={recitation}>{children}</RecitationContext>;
}

export function useRecitation(): Recitation {
  const recitation = use(RecitationContext);
  if (!recitation) throw new Error('useRecitation requires a RecitationProvider');
  return recitation;
}

/** The state changes ten times a second, so select only what is drawn, and create no object. */
export function usePlayback<Selection>(
  select: (state: PlaybackState | undefined) => Selection,
): Selection {
  return useSelection(useRecitation().player.state$, select);
}

export function useIsRecitationOpen(): boolean {
  return usePlayback((state) => state !== undefined);
}

export function useDownloads<Selection>(
  select: (downloads: ReadonlyMap<string, Download>) => Selection,
): Selection {
  return useSelection(useRecitation().downloadManager.downloads$, select);
}
