import type { Schedule } from '@companion/prayer/prayer-schedule';
import { useTranslation } from 'react-i18next';

/** Names the rules behind the estimated times of `schedules`. Undefined when there are none. */
export function useEstimationNote(schedules: Schedule[]): string | undefined {
  const { t } = useTranslation('worship/prayer-times');
  const rules = schedules.flatMap((schedule) =>
    Object.values(schedule).flatMap(({ estimationRule }) => estimationRule ?? []),
  );
  if (rules.length === 0) return undefined;
  const ruleNames = [...new Set(rules)].map((rule) => t(`rules.${rule}`));
  return t('estimatedNote', { rule: ruleNames.join(' / ') });
}
