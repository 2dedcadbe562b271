import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import {
  Button,
  ConfirmSheet,
  HeroPanel,
  Screen,
  Section,
  Text,
  useFailureToast,
  useFormatBytes,
} from '../../../ui';
import {
  deleteNarrationFiles,
  MAX_NARRATION_BYTE_COUNT,
  measureNarrationFiles,
} from '../../play/stories';
import { StoredRecitations, useRecitationByteCount } from '../../worship/recitation';

export function StorageScreen(): ReactNode {
  const { t } = useTranslation(['settings/storage', 'common']);
  const { downloadStore, fileStore } = useDependencies();
  const formatBytes = useFormatBytes();
  const showFailure = useFailureToast();
  const recitationByteCount = useRecitationByteCount();
  const [narrationByteCount, setNarrationByteCount] = useState(() =>
    measureNarrationFiles(fileStore),
  );
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteNarration(): Promise<void> {
    await deleteNarrationFiles(fileStore).catch(showFailure);
    setNarrationByteCount(measureNarrationFiles(fileStore));
  }

  return (
    <Screen title={t('title')}>
      <HeroPanel>
        <Text variant="title" color="onHero">
          {t('used', { size: formatBytes(recitationByteCount + narrationByteCount) })}
        </Text>
        <Text color="onHeroMuted">
          {t('free', { size: formatBytes(downloadStore.getFreeByteCount()) })}
        </Text>
      </HeroPanel>
      <StoredRecitations />
      <Section
        title={t('narration.title')}
        action={<Text color="textMuted">{formatBytes(narrationByteCount)}</Text>}
      >
        <Text variant="caption" color="textMuted">
          {t('narration.description', { size: formatBytes(MAX_NARRATION_BYTE_COUNT) })}
        </Text>
        {narrationByteCount > 0 && (
          <Button
            variant="danger"
            label={t('narration.delete')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Section>
      {isConfirming && (
        <ConfirmSheet
          title={t('narration.delete')}
          message={t('narration.deleteMessage')}
          confirmLabel={t('common:delete')}
          onConfirm={() => void deleteNarration()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
