import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyState, ProgressBar } from '../../ui';
import { useKeepScreenAwake } from '../../ui/use-keep-screen-awake';
import { CalligraphyCanvas } from './calligraphy-canvas';
import type { TypesettingJob } from './use-typesetting';

const TICK_INTERVAL_MS = 250;
const PROGRESS_TIME_CONSTANT_MS = 35_000;

/** The server reports no progress, so the estimate approaches 1 and never reaches it. */
function EstimatedProgressBar({ label }: { label: string }): ReactNode {
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    const timer = setInterval(
      () => setElapsedMs((current) => current + TICK_INTERVAL_MS),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <ProgressBar label={label} fraction={1 - Math.exp(-elapsedMs / PROGRESS_TIME_CONSTANT_MS)} />
  );
}

interface GenerationProgressProps {
  typesettingJob: TypesettingJob | undefined;
  onCancel: () => void;
}

export function GenerationProgress({
  typesettingJob,
  onCancel,
}: GenerationProgressProps): ReactNode {
  const { t } = useTranslation(['image-studio', 'common']);
  // Generation can exceed the screen timeout, and iOS drops the connection of a locked app.
  useKeepScreenAwake();

  // Not in the footer, where the second tap of a double tap on "Generate" would land on it.
  const cancelButton = <Button variant="secondary" label={t('common:cancel')} onPress={onCancel} />;

  if (typesettingJob) {
    return (
      <Column gap="xl" justify="center" fills>
        <CalligraphyCanvas job={typesettingJob} />
        {cancelButton}
      </Column>
    );
  }
  return (
    <EmptyState icon={Sparkles} title={t('progress.title')} message={t('progress.message')}>
      <EstimatedProgressBar label={t('progress.title')} />
      {cancelButton}
    </EmptyState>
  );
}
