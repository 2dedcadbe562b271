import { METALS } from '@companion/calculators/zakat/metals';
import { computeNisab } from '@companion/calculators/zakat/nisab';
import type { School } from '@companion/contracts/school';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, RuleSources } from '../../../services/calculators';
import { Card, Divider, Section, Text } from '../../../ui';
import type { ZakatCalculation } from './record-kinds';
import { useZakatLabels } from './use-zakat-labels';

export function NisabSection({
  calculation,
  school,
}: {
  calculation: ZakatCalculation;
  school: School;
}): ReactNode {
  const { t } = useTranslation('worship/zakat');
  const { currency, input } = calculation;
  const { formatAmount, explainRule } = useZakatLabels(currency);
  return (
    <Section title={t('nisab.title')}>
      <Card>
        {METALS.map((metal) => {
          const { grams, value } = computeNisab(metal, input, school);
          return (
            value.gt(0) && (
              <AmountRow
                key={metal}
                label={t(`nisab.weights.${metal}`, { grams: grams.valueOf() })}
                amount={formatAmount(value)}
              />
            )
          );
        })}
        <Text color="textMuted">{t(`nisab.measuredBy.${input.nisabMetal}`)}</Text>
        <RuleSources ruleId="nisab" school={school} />
        {input.holdings.length > 0 && (
          <>
            <Divider />
            <Text color="textMuted">{explainRule('combining', school)}</Text>
            <RuleSources ruleId="combining" school={school} />
          </>
        )}
      </Card>
    </Section>
  );
}
