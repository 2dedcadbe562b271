import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserLocation } from '../../services/location';
import { GemBalance } from '../../services/wallet';
import { Column, TabScreen } from '../../ui';
import { DueAdhkarCard } from '../worship/adhkar';
import { DailyAffirmationCard } from '../worship/affirmations';
import {
  FastingCard,
  PrayerSummaryCard,
  usePrayerDay,
  type PrayerDay,
} from '../worship/prayer-times';
import { ContinueReadingCard, TodayPagesCard } from '../worship/quran';
import { ReminderPrompt } from '../worship/reminders';
import { PrayedButton, usePrayerMarks } from '../worship/tracker';
import { Shortcuts } from './shortcuts';

function PrayerCards({ prayerDay }: { prayerDay: PrayerDay }): ReactNode {
  const { latestPrayer, nextPrayer } = prayerDay;
  const { listPrayedNames } = usePrayerMarks([nextPrayer.date]);
  return (
    <>
      <PrayerSummaryCard
        prayedNames={listPrayedNames(nextPrayer.date)}
        action={<PrayedButton prayer={latestPrayer} />}
      />
      <FastingCard prayerDay={prayerDay} />
      <DueAdhkarCard prayerDay={prayerDay} />
      <ReminderPrompt />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  // Keeps the saved position current, which the prayer times read.
  useUserLocation({ mayPrompt: false });
  const prayerDay = usePrayerDay();

  return (
    <TabScreen title={t('greeting')} headerAction={<GemBalance />}>
      <Column>
        {prayerDay ? <PrayerCards prayerDay={prayerDay} /> : <PrayerSummaryCard />}
        <TodayPagesCard />
        <DailyAffirmationCard />
        <ContinueReadingCard />
        <Shortcuts />
      </Column>
    </TabScreen>
  );
}
