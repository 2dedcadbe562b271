import { SURAHS } from '@companion/scripture/surahs';
import { RECITER_IDS } from '@companion/scripture/word-timings';
import pLimit from 'p-limit';
import { BehaviorSubject } from 'rxjs';
import type { Dependencies } from '../../../../ports/dependencies';
import {
  getAudioPath,
  getAudioUrl,
  getRecordingDirectory,
  listAudioVerseIds,
  type Recording,
} from '../audio-files';

/** Left free, so that the database can still be written. */
const MIN_FREE_BYTE_COUNT = 100_000_000;

type TransferStatus = 'idle' | 'queued' | 'downloading' | 'offline' | 'storageFull' | 'failed';

export interface Download extends Recording {
  status: TransferStatus;
  /** The share of the surah's files that are stored, from 0 to 1. */
  fraction: number;
  byteCount: number;
}

export interface DownloadManager {
  /** By recording directory. Omits a recording that has neither a file nor a transfer. */
  downloads$: BehaviorSubject<ReadonlyMap<string, Download>>;
  /** Reads what is stored: the files are the only record, because the system may delete them. */
  scanDownloads: (recordings?: Recording[]) => void;
  /** Fetches only the missing files, so it also resumes. */
  startDownload: (recording: Recording) => void;
  pauseDownload: (recording: Recording) => void;
  pauseAll: () => void;
  resumeInterrupted: () => void;
  deleteDownload: (recording: Recording) => Promise<void>;
}

function listAllRecordings(): Recording[] {
  return SURAHS.flatMap(({ number }) =>
    RECITER_IDS.map((reciterId) => ({ reciterId, surahNumber: number })),
  );
}

export function createDownloadManager({
  connectivity,
  downloadStore,
}: Pick<Dependencies, 'connectivity' | 'downloadStore'>): DownloadManager {
  const downloads$ = new BehaviorSubject<ReadonlyMap<string, Download>>(new Map());
  const abortControllers = new Map<string, AbortController>();
  const enqueueTransfer = pLimit(1);

  function publishDownload(recording: Recording, newStatus?: TransferStatus): void {
    const directory = getRecordingDirectory(recording);
    const status = newStatus ?? downloads$.value.get(directory)?.status ?? 'idle';
    const { fileCount, byteCount } = downloadStore.measureDirectory(directory);
    const downloads = new Map(downloads$.value);
    if (fileCount === 0 && status === 'idle') {
      downloads.delete(directory);
    } else {
      const fraction = fileCount / listAudioVerseIds(recording.surahNumber).length;
      downloads.set(directory, { ...recording, status, fraction, byteCount });
    }
    downloads$.next(downloads);
  }

  async function transferFiles(recording: Recording, signal: AbortSignal): Promise<TransferStatus> {
    for (const verseId of listAudioVerseIds(recording.surahNumber)) {
      if (signal.aborted) break;
      const path = getAudioPath(recording, verseId);
      if (downloadStore.findUri(path)) continue;
      if (downloadStore.getFreeByteCount() < MIN_FREE_BYTE_COUNT) return 'storageFull';
      publishDownload(recording, 'downloading');
      await downloadStore.downloadFile(getAudioUrl(recording.reciterId, verseId), path, signal);
    }
    return 'idle';
  }

  async function runDownload(recording: Recording, signal: AbortSignal): Promise<void> {
    const status = await enqueueTransfer(() => transferFiles(recording, signal)).catch(
      async (): Promise<TransferStatus> => ((await connectivity.isOnline()) ? 'failed' : 'offline'),
    );
    if (signal.aborted) return;
    abortControllers.delete(getRecordingDirectory(recording));
    publishDownload(recording, status);
  }

  function startDownload(recording: Recording): void {
    const directory = getRecordingDirectory(recording);
    if (abortControllers.has(directory)) return;
    const abortController = new AbortController();
    abortControllers.set(directory, abortController);
    publishDownload(recording, 'queued');
    runDownload(recording, abortController.signal).catch(console.warn);
  }

  function pauseDownload(recording: Recording): void {
    const directory = getRecordingDirectory(recording);
    abortControllers.get(directory)?.abort();
    abortControllers.delete(directory);
    publishDownload(recording, 'idle');
  }

  return {
    downloads$,
    startDownload,
    pauseDownload,
    pauseAll: () => downloads$.value.forEach(pauseDownload),
    scanDownloads(recordings = listAllRecordings()) {
      for (const recording of recordings) publishDownload(recording);
    },
    resumeInterrupted() {
      for (const download of downloads$.value.values()) {
        if (download.status === 'offline' || download.status === 'failed') startDownload(download);
      }
    },
    async deleteDownload(recording) {
      pauseDownload(recording);
      await downloadStore.deleteDirectory(getRecordingDirectory(recording));
      publishDownload(recording);
    },
  };
}
