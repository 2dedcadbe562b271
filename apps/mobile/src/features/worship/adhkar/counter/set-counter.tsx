import type { LocalizedOccasion } from '@companion/knowledge-base/supplications/localized-supplication';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';
import { useDependencies } from '../../../../ports/dependencies';
import type { HapticEffect } from '../../../../ports/haptics';
import {
  Button,
  closeScreen,
  EmptyState,
  Screen,
  spacing,
  StepProgress,
  useAnnouncement,
} from '../../../../ui';
import { useKeepScreenAwake } from '../../../../ui/use-keep-screen-awake';
import { EntryCard } from '../entry-card';
import { setProgressKind, type SetProgress } from '../record-kinds';
import { useSavedState } from '../use-saved-state';
import { CounterControls } from './counter-controls';
import { countRepeat, isSetComplete, moveToEntry } from './set-progress';

/** Each outcome of a tap feels different, so that the user need not look. */
function getHapticEffect(progress: SetProgress): HapticEffect {
  if (isSetComplete(progress)) return 'success';
  return progress.repeatCount === 0 ? 'impact' : 'selection';
}

interface SetCounterProps {
  occasion: LocalizedOccasion;
  initialProgress: SetProgress;
}

export function SetCounter({ occasion, initialProgress }: SetCounterProps): ReactNode {
  const { t } = useTranslation(['worship/adhkar', 'common']);
  const { haptics } = useDependencies();
  const [progress, saveProgress] = useSavedState(setProgressKind, occasion.id, initialProgress);
  const { entryIndex, entryCount, repeatCount } = progress;
  const entry = occasion.entries[entryIndex];
  useAnnouncement(entry?.supplication.title);
  // Someone who falls asleep while reciting must not leave the display on all night.
  useKeepScreenAwake(entry !== undefined && occasion.id !== 'sleep');

  function openPrevious(): void {
    saveProgress(moveToEntry(progress, entryIndex - 1));
  }

  function addRepeat(targetCount: number): void {
    const nextProgress = countRepeat(progress, targetCount);
    haptics.playEffect(getHapticEffect(nextProgress));
    saveProgress(nextProgress);
  }

  if (!entry) {
    return (
      <Screen title={occasion.title}>
        <EmptyState icon={Check} title={t('counter.complete')} message={t('counter.accepted')}>
          <Button label={t('common:done')} onPress={() => closeScreen('/adhkar')} />
          <Button variant="plain" label={t('counter.previous')} onPress={openPrevious} />
        </EmptyState>
      </Screen>
    );
  }

  const controls = (
    <CounterControls
      repeatCount={repeatCount}
      targetCount={entry.count}
      onCount={() => addRepeat(entry.count)}
      onPrevious={entryIndex > 0 ? openPrevious : undefined}
      onNext={() => saveProgress(moveToEntry(progress, entryIndex + 1))}
    />
  );
  return (
    <Screen title={occasion.title} layout="bare" footer={controls}>
      <StepProgress
        label={t('position', { number: entryIndex + 1, total: entryCount })}
        fraction={(entryIndex + repeatCount / entry.count) / entryCount}
      />
      <ScrollView key={entry.id} contentContainerStyle={{ flexGrow: 1, padding: spacing.lg }}>
        <EntryCard entry={entry} />
        {/* Not around the card, whose hadith sheet would pass its taps on. */}
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          style={{ flexGrow: 1 }}
          onPress={() => addRepeat(entry.count)}
        />
      </ScrollView>
    </Screen>
  );
}
