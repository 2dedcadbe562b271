import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserLocation } from '../../../../services/location';
import { SourceCard } from '../../../../services/sources';
import { Section } from '../../../../ui';
import { FindingCard } from '../../../scan/halal';
import { QuoteCheckOffer } from '../../../scan/quote-check';
import { SupplicationAnswerCard } from '../../../worship/adhkar';
import { CalculatorLinks } from '../../../worship/calculations';
import { GuideGroup } from '../../../worship/guides';
import { FastingCard, PrayerSummaryCard, usePrayerDay } from '../../../worship/prayer-times';
import type { FeatureCard } from './find-feature-card';
import { QiblaCard } from './qibla-card';

function PrayerTimesCard(): ReactNode {
  useUserLocation({ mayPrompt: false });
  const prayerDay = usePrayerDay();
  return (
    <>
      <PrayerSummaryCard />
      {prayerDay && <FastingCard prayerDay={prayerDay} />}
    </>
  );
}

export function FeatureCardView({ card }: { card: FeatureCard }): ReactNode {
  const { t } = useTranslation('ask/conversation');
  switch (card.kind) {
    case 'prayerTimes':
      return <PrayerTimesCard />;
    case 'qibla':
      return <QiblaCard />;
    case 'verse':
      return <SourceCard sourceRef={card.ref} />;
    case 'quoteCheck':
      return <QuoteCheckOffer text={card.text} />;
    case 'supplication':
      return <SupplicationAnswerCard entry={card.entry} />;
    case 'guide':
      return (
        <Section title={t('cards.guide')}>
          <GuideGroup selection={[card.selection]} />
        </Section>
      );
    case 'zakat':
    case 'inheritance':
      return <CalculatorLinks subject={card.kind} />;
    case 'ingredient':
      return (
        <Section title={t('cards.ingredient')}>
          <FindingCard
            finding={{
              ...card.ingredient,
              key: card.ingredient.ruleId,
              ingredients: [card.ingredient],
            }}
          />
        </Section>
      );
  }
}
