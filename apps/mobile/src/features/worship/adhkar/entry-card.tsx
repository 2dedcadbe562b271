import type { OccasionEntry } from '@companion/knowledge-base/supplications/localized-supplication';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCitationLabel, useSourceLabel } from '../../../services/sources';
import { Card, Column, IconButton, Row, Text, useCopyText } from '../../../ui';
import { CitedSources } from './cited-sources';
import { FavouriteButton } from './favourite-button';
import { RepeatBadge } from './repeat-badge';
import { SupplicationText } from './supplication-text';

export function EntryCard({ entry }: { entry: OccasionEntry }): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const getSourceLabel = useSourceLabel();
  const getCitationLabel = useCitationLabel();
  const { supplication, count, refs, note } = entry;

  function copyEntry(): void {
    const { arabicText, transliteration, translation, translator, citation } = supplication;
    const sources = citation ? [getCitationLabel(citation)] : refs.map(getSourceLabel);
    const credit = sources.concat(translator ?? []).join(' · ');
    copyText([arabicText, transliteration, translation, credit].join('\n\n'));
  }

  return (
    <Card>
      <Row gap="none" align="flex-start">
        <Column gap="xs" align="flex-start" fills>
          <Text role="heading" variant="label" weight="bold">
            {supplication.title}
          </Text>
          <RepeatBadge count={count} />
        </Column>
        <IconButton icon={Copy} color="textMuted" label={t('copy')} onPress={copyEntry} />
        <FavouriteButton id={entry.id} title={supplication.title} />
      </Row>
      {note !== undefined && <Text color="textMuted">{note}</Text>}
      <SupplicationText supplication={supplication} />
      <CitedSources refs={refs} />
    </Card>
  );
}
