import { getPageStart } from '@companion/scripture/quran-structure';
import Check from 'lucide-react-native/icons/check';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row, TOUCH_TARGET_SIZE } from '../../../../ui';
import { Reader } from '../reader/reader';
import { usePagination } from '../use-editions';
import { useSurahProgress } from '../use-surah-progress';
import { PlanScreen } from './plan-screen';
import { PortionSummary } from './portion-summary';
import { computeDailyPortion, isPlanFinished, listFinishedSurahs, movePlan } from './reading-plan';
import { useReadingPlan } from './use-reading-plan';

/** The only reader that moves the plan's position. It moves no other. */
export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const pagination = usePagination();
  const { plan, today, savePlan } = useReadingPlan();
  const { setCompleted } = useSurahProgress();
  /** Turning back corrects the position, but not to before pages that the user confirmed with Done. */
  const confirmedVerseId = useRef(1);
  if (!plan || isPlanFinished(plan)) return <PlanScreen />;

  const portion = computeDailyPortion(plan, pagination, today);
  const isOnLastPage = portion.readPageCount === portion.pageCount - 1;

  const savePosition = (verseId: number): void => {
    if (verseId < confirmedVerseId.current) return;
    for (const surahNumber of listFinishedSurahs(plan.verseId, verseId))
      setCompleted(surahNumber, true);
    savePlan(movePlan(plan, verseId, today));
  };

  function finishPortion(): void {
    confirmedVerseId.current = getPageStart(pagination, portion.lastPage + 1);
    savePosition(confirmedVerseId.current);
  }

  const footer = (
    <Row style={{ minHeight: TOUCH_TARGET_SIZE }}>
      <Column fills>
        <PortionSummary portion={portion} />
      </Column>
      {isOnLastPage && <Button icon={Check} label={t('done')} onPress={finishPortion} />}
    </Row>
  );
  return (
    <Reader
      purpose="plan"
      initialVerseId={plan.verseId}
      onSavePosition={savePosition}
      footer={footer}
    />
  );
}
