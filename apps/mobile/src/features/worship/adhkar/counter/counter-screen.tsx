import type { LocalizedOccasion } from '@companion/knowledge-base/supplications/localized-supplication';
import {
  isDailySetId,
  type DailySetId,
} from '@companion/knowledge-base/supplications/supplication-schema';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadingState, Screen } from '../../../../ui';
import { PlaceholderScreen } from '../placeholder-screen';
import { useRouteOccasion } from '../use-occasions';
import { SetCounter } from './set-counter';
import { isSetComplete } from './set-progress';
import { useSetProgress } from './use-set-progress';

interface ResumedCounterProps {
  setId: DailySetId;
  occasion: LocalizedOccasion;
}

function ResumedCounter({ setId, occasion }: ResumedCounterProps): ReactNode {
  const savedProgress = useSetProgress(setId);
  if (savedProgress === undefined) {
    return (
      <Screen title={occasion.title}>
        <LoadingState />
      </Screen>
    );
  }
  const initialProgress =
    savedProgress && !isSetComplete(savedProgress)
      ? savedProgress
      : { entryIndex: 0, entryCount: occasion.entries.length, repeatCount: 0 };
  return <SetCounter occasion={occasion} initialProgress={initialProgress} />;
}

export function CounterScreen(): ReactNode {
  const content = useRouteOccasion();
  if (content.status !== 'ready') return <PlaceholderScreen state={content} />;

  const occasion = content.value;
  if (!occasion || !isDailySetId(occasion.id)) return <Redirect href="/adhkar" />;
  return <ResumedCounter key={occasion.id} setId={occasion.id} occasion={occasion} />;
}
