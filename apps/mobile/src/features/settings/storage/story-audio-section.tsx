import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Section, Text, useFormatBytes } from '../../../ui';
import type { StoredDirectory } from './use-stored-directory';

interface StoryAudioSectionProps extends StoredDirectory {
  title: string;
  description: string;
  deleteLabel: string;
}

export function StoryAudioSection({
  title,
  description,
  deleteLabel,
  byteCount,
  deleteFiles,
}: StoryAudioSectionProps): ReactNode {
  const { t } = useTranslation(['settings/storage', 'common']);
  const formatBytes = useFormatBytes();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Section title={title} action={<Text color="textMuted">{formatBytes(byteCount)}</Text>}>
      <Text variant="caption" color="textMuted">
        {description}
      </Text>
      {byteCount > 0 && (
        <Button variant="danger" label={deleteLabel} onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={deleteLabel}
          message={t('narration.deleteMessage')}
          confirmLabel={t('common:delete')}
          onConfirm={deleteFiles}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
