import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, ProgressBar, Sheet, Text } from '../../../../ui';
import { NarrationNotice } from './narration-notice';
import type { StoryDownload } from './use-story-download';

interface DownloadSheetProps {
  download: StoryDownload;
  pageCount: number;
  onClose: () => void;
}

export function DownloadSheet({ download, pageCount, onClose }: DownloadSheetProps): ReactNode {
  const { t } = useTranslation(['play/stories', 'common']);
  const { downloadedPageCount, state, startDownload, removeDownload } = download;
  const progressLabel = t('download.progress', { saved: downloadedPageCount, total: pageCount });

  if (downloadedPageCount === pageCount) {
    return (
      <Sheet title={t('download.title')} onClose={onClose}>
        <Notice tone="success" icon={CircleCheck} message={t('download.complete')} />
        <Button variant="danger" label={t('download.remove')} onPress={removeDownload} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('download.title')} onClose={onClose}>
      <Text>{t('download.message')}</Text>
      <ProgressBar label={progressLabel} fraction={downloadedPageCount / pageCount} />
      <Text variant="caption" color="textMuted">
        {progressLabel}
      </Text>
      {state.status === 'error' && (
        <NarrationNotice code={state.code} retryTime={state.retryTime} />
      )}
      {state.status === 'pending' ? (
        <Button variant="secondary" label={t('common:cancel')} onPress={removeDownload} />
      ) : (
        <Button
          icon={Download}
          label={state.status === 'error' ? t('common:retry') : t('download.start')}
          onPress={startDownload}
        />
      )}
    </Sheet>
  );
}
