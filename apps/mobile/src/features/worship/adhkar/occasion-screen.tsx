import {
  isDailySetId,
  type DailySetId,
} from '@companion/knowledge-base/supplications/supplication-schema';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../../ui';
import { useSetStatus } from './counter/use-set-progress';
import { EntryList } from './entry-list';
import { PlaceholderScreen } from './placeholder-screen';
import { useRouteOccasion } from './use-occasions';

function CounterButton({ setId }: { setId: DailySetId }): ReactNode {
  const { t } = useTranslation('worship/adhkar');
  const { isComplete, label } = useSetStatus(setId);
  return (
    <Button
      label={label && !isComplete ? t('counter.resume', { position: label }) : t('counter.start')}
      onPress={() => router.push(`/adhkar/${setId}/counter`)}
    />
  );
}

export function OccasionScreen(): ReactNode {
  const occasion = useRouteOccasion();
  if (occasion.status !== 'ready') return <PlaceholderScreen state={occasion} />;
  if (!occasion.value) return <Redirect href="/adhkar" />;

  const { id, title, entries } = occasion.value;
  return (
    <Screen title={title} layout="bare" footer={isDailySetId(id) && <CounterButton setId={id} />}>
      <EntryList entries={entries} />
    </Screen>
  );
}
