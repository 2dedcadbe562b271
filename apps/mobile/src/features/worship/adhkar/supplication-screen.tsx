import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Section } from '../../../ui';
import { EntryCard } from './entry-card';
import { OccasionGroup } from './occasion-group';
import { PlaceholderScreen } from './placeholder-screen';
import { useEntries } from './use-occasions';

/** The count, the note and the hadith depend on `occasionId`, which defaults to the first. */
export function SupplicationScreen(): ReactNode {
  const { t } = useTranslation('worship/adhkar');
  const { supplicationId, occasionId } = useLocalSearchParams<{
    supplicationId: string;
    occasionId?: string;
  }>();
  const allEntries = useEntries();
  if (allEntries.status !== 'ready') return <PlaceholderScreen state={allEntries} />;

  const entries = allEntries.value.filter(({ supplication }) => supplication.id === supplicationId);
  const entry = entries.find(({ occasion }) => occasion.id === occasionId) ?? entries[0];
  if (!entry) return <Redirect href="/adhkar" />;
  return (
    <Screen title={entry.occasion.title}>
      <EntryCard entry={entry} />
      <Section title={t('occasions')}>
        <OccasionGroup occasions={entries.map(({ occasion }) => occasion)} />
      </Section>
    </Screen>
  );
}
