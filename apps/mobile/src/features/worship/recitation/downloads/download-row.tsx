import { getSurahName } from '@companion/scripture/surah-names';
import { getSurah } from '@companion/scripture/surahs';
import DownloadIcon from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../../i18n/language-context';
import {
  Column,
  ConfirmSheet,
  IconButton,
  ProgressBar,
  Row,
  spacing,
  Text,
  useFailureToast,
  useFormatBytes,
} from '../../../../ui';
import { getRecordingDirectory, type Recording } from '../audio-files';
import { useDownloads, useRecitation } from '../recitation-context';

export function DownloadRow({ reciterId, surahNumber }: Recording): ReactNode {
  const { t } = useTranslation(['worship/recitation', 'common']);
  const language = useLanguage();
  const formatBytes = useFormatBytes();
  const showFailure = useFailureToast();
  const { downloadManager } = useRecitation();
  const [isConfirming, setIsConfirming] = useState(false);
  const recording = { reciterId, surahNumber };
  const download = useDownloads((downloads) => downloads.get(getRecordingDirectory(recording)));
  const surah = getSurahName(getSurah(surahNumber), language);
  const isActive = download?.status === 'queued' || download?.status === 'downloading';
  const isComplete = download?.fraction === 1;

  useEffect(
    () => downloadManager.scanDownloads([{ reciterId, surahNumber }]),
    [downloadManager, reciterId, surahNumber],
  );

  function describeDownload(): string {
    if (!download) return t('downloads.status.absent');
    if (isComplete)
      return t('downloads.status.complete', { size: formatBytes(download.byteCount) });
    const percent = download.fraction.toLocaleString(language, { style: 'percent' });
    return t(`downloads.status.${download.status}`, { percent });
  }

  return (
    <Row gap="xs" style={{ padding: spacing.sm, paddingStart: spacing.lg }}>
      <Column gap="xs" fills>
        <Column gap="none" align="flex-start">
          <Text variant="label">{`${surahNumber}. ${surah}`}</Text>
          <Text variant="caption" color={isComplete ? 'primary' : 'textMuted'}>
            {describeDownload()}
          </Text>
        </Column>
        {download && !isComplete && <ProgressBar label={surah} fraction={download.fraction} />}
      </Column>
      {download && !isActive && (
        <IconButton
          icon={Trash}
          color="textMuted"
          label={t('downloads.delete', { surah })}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isActive && (
        <IconButton
          icon={Pause}
          label={t('downloads.pause', { surah })}
          onPress={() => downloadManager.pauseDownload(recording)}
        />
      )}
      {!isActive && !isComplete && (
        <IconButton
          icon={DownloadIcon}
          label={t('downloads.start', { surah })}
          onPress={() => downloadManager.startDownload(recording)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('downloads.delete', { surah })}
          message={t('downloads.deleteMessage')}
          confirmLabel={t('common:delete')}
          onConfirm={() => void downloadManager.deleteDownload(recording).catch(showFailure)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}
