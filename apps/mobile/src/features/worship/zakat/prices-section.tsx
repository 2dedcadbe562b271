import { METALS } from '@companion/calculators/zakat/metals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../i18n/format-date';
import { useLanguage } from '../../../i18n/language-context';
import { AmountField } from '../../../services/calculators';
import { Card, Chip, Divider, Row, Section, Text } from '../../../ui';
import { UnitChips } from './unit-chips';
import type { ZakatForm } from './use-zakat-form';

export function PricesSection({ form }: { form: ZakatForm }): ReactNode {
  const { t } = useTranslation('worship/zakat');
  const language = useLanguage();
  const { currency, draft, updateDraft } = form;
  return (
    <Section title={t('sections.prices')}>
      <Card>
        <UnitChips
          selectedUnit={draft.priceUnit}
          onSelect={(priceUnit) => updateDraft({ priceUnit })}
        />
        {METALS.map((metal) => {
          const timestamp = form.getPriceTimestamp(metal);
          const isMissing = form.isSubmitted && form.metalsWithoutPrice.includes(metal);
          return (
            <AmountField
              key={`${currency}.${metal}`}
              label={t(`prices.labels.${metal}`, { unit: t(`units.${draft.priceUnit}`) })}
              hint={timestamp && t('prices.enteredOn', { date: formatDate(timestamp, language) })}
              errorMessage={isMissing ? t('prices.required') : undefined}
              currency={currency}
              initialAmount={draft.prices[metal]}
              onChange={(price) => updateDraft({ prices: { ...draft.prices, [metal]: price } })}
            />
          );
        })}
        <Divider />
        <Text variant="label">{t('prices.nisabMetal')}</Text>
        <Row role="radiogroup" gap="sm">
          {METALS.map((metal) => (
            <Chip
              key={metal}
              label={t(`names.${metal}`)}
              isSelected={metal === draft.nisabMetal}
              onPress={() => updateDraft({ nisabMetal: metal })}
            />
          ))}
        </Row>
        <Text variant="caption" color="textMuted">
          {t('prices.nisabMetalHint')}
        </Text>
      </Card>
    </Section>
  );
}
