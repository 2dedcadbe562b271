import { RECITER_IDS } from '@companion/scripture/word-timings';
import { router } from 'expo-router';
import DownloadIcon from 'lucide-react-native/icons/download';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  ConfirmSheet,
  ListGroup,
  Section,
  Text,
  useFailureToast,
  useFormatBytes,
} from '../../../../ui';
import { useDownloads, useRecitation } from '../recitation-context';
import { DownloadRow } from './download-row';

/** The storage screen's section for downloaded surahs. */
export function StoredRecitations(): ReactNode {
  const { t } = useTranslation(['worship/recitation', 'common']);
  const formatBytes = useFormatBytes();
  const showFailure = useFailureToast();
  const { downloadManager } = useRecitation();
  const [isConfirming, setIsConfirming] = useState(false);
  const byteCount = useRecitationByteCount();
  const downloadsByDirectory = useDownloads((downloads) => downloads);
  const downloads = [...downloadsByDirectory.values()].sort(
    (first, second) => first.surahNumber - second.surahNumber,
  );

  useEffect(() => downloadManager.scanDownloads(), [downloadManager]);

  function deleteDownloads(): void {
    Promise.all(downloads.map(downloadManager.deleteDownload)).catch(showFailure);
  }

  return (
    <Section
      title={t('downloads.section')}
      action={<Text color="textMuted">{formatBytes(byteCount)}</Text>}
    >
      <Text variant="caption" color="textMuted">
        {t('downloads.description')}
      </Text>
      {RECITER_IDS.map((reciterId) => {
        const reciterDownloads = downloads.filter((download) => download.reciterId === reciterId);
        if (reciterDownloads.length === 0) return null;
        return (
          <Column key={reciterId} gap="sm">
            <Text variant="label">{t(`reciters.${reciterId}.name`)}</Text>
            <ListGroup>
              {reciterDownloads.map(({ surahNumber }) => (
                <DownloadRow key={surahNumber} reciterId={reciterId} surahNumber={surahNumber} />
              ))}
            </ListGroup>
          </Column>
        );
      })}
      <Button
        variant="secondary"
        icon={DownloadIcon}
        label={t('downloads.title')}
        onPress={() => router.push('/quran/downloads')}
      />
      {downloads.length > 0 && (
        <Button
          variant="danger"
          label={t('downloads.deleteAll')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('downloads.deleteAll')}
          message={t('downloads.deleteMessage')}
          confirmLabel={t('common:delete')}
          onConfirm={deleteDownloads}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}

/** Covers every surah once `StoredRecitations` has mounted. */
export function useRecitationByteCount(): number {
  return useDownloads((downloads) =>
    [...downloads.values()].reduce((sum, { byteCount }) => sum + byteCount, 0),
  );
}
