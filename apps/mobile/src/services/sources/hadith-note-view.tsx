import type { HadithNote } from '@companion/contracts/evidence';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Notice, Text } from '../../ui';
import { useSourceLabel } from './use-source-label';

export function useNoteSourcesText(): (note: HadithNote) => string {
  const { t } = useTranslation('sources');
  const getSourceLabel = useSourceLabel();
  return ({ sourceRefs }) =>
    t('sourceCredit', { sources: sourceRefs.map(getSourceLabel).join(' · ') });
}

export function HadithNoteView({ note }: { note: HadithNote }): ReactNode {
  const { t } = useTranslation('sources');
  const getSourcesText = useNoteSourcesText();
  return (
    <Notice
      tone={note.status === 'contested' ? 'neutral' : 'warning'}
      title={t(`noteStatuses.${note.status}`)}
    >
      <Column gap="xs">
        <Text variant="caption" language={note.language}>
          {note.text}
        </Text>
        <Text variant="micro" weight="regular">
          {getSourcesText(note)}
        </Text>
      </Column>
    </Notice>
  );
}
