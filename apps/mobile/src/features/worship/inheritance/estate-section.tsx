import { Fraction } from '@companion/calculators/fractions';
import { ESTATE_FIELDS, settleEstate } from '@companion/calculators/inheritance/estate';
import type { School } from '@companion/contracts/school';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import {
  AmountRow,
  formatMoney,
  getDecimalCount,
  RuleSources,
} from '../../../services/calculators';
import { Card, Divider, Notice, Section } from '../../../ui';
import type { InheritanceCalculation } from './record-kinds';

export function EstateSection({
  calculation,
  school,
}: {
  calculation: InheritanceCalculation;
  school: School;
}): ReactNode {
  const { t } = useTranslation('worship/inheritance');
  const language = useLanguage();
  const {
    currency,
    input: { estate },
  } = calculation;
  const { bequest, isBequestCapped, netEstate } = settleEstate(estate, getDecimalCount(currency));

  if (estate.assets === '0') return null;
  return (
    <Section title={t('estate.title')}>
      <Card>
        {ESTATE_FIELDS.filter((field) => estate[field] !== '0').map((field) => (
          <AmountRow
            key={field}
            label={t(`estate.${field}`)}
            amount={formatMoney(
              field === 'bequest' ? bequest : new Fraction(estate[field]),
              currency,
              language,
            )}
          />
        ))}
        <Divider />
        <AmountRow label={t('estate.net')} amount={formatMoney(netEstate, currency, language)} />
        <RuleSources ruleId="estate" school={school} />
        {netEstate.equals(0) && <Notice tone="warning" message={t('estate.exhausted')} />}
        {isBequestCapped && (
          <>
            <Notice tone="warning" message={t('estate.bequestCapped')} />
            <RuleSources ruleId="bequest" school={school} />
          </>
        )}
      </Card>
    </Section>
  );
}
