import { Fraction } from '@companion/calculators/fractions';
import type { AssetKind } from '@companion/calculators/zakat/assets';
import type { ZakatResult } from '@companion/calculators/zakat/compute-zakat';
import type { School } from '@companion/contracts/school';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, RuleSources } from '../../../services/calculators';
import { Badge, Card, Row, Section, Text } from '../../../ui';
import type { ZakatCalculation } from './record-kinds';
import { useZakatLabels } from './use-zakat-labels';

const MODERN_ASSETS: AssetKind[] = ['shares', 'pension', 'cryptocurrency'];

interface ZakatLinesProps {
  calculation: ZakatCalculation;
  result: ZakatResult;
  school: School;
}

export function ZakatLines({ calculation, result, school }: ZakatLinesProps): ReactNode {
  const { t } = useTranslation('worship/zakat');
  const { formatAmount, explainRule } = useZakatLabels(calculation.currency);
  const debts = new Fraction(calculation.input.amounts.debts);

  if (result.lines.length === 0) return null;
  return (
    <Section title={t('result.lines')}>
      {result.lines.map(({ kind, value, status }) => (
        <Card key={kind}>
          <AmountRow label={t(`names.${kind}`)} amount={formatAmount(value)} />
          <Row gap="sm" wraps>
            <Badge
              tone={status === 'counted' ? 'success' : 'neutral'}
              label={t(`result.statuses.${status}`)}
            />
            {MODERN_ASSETS.includes(kind) && (
              <Badge tone="warning" label={t('result.contemporary')} />
            )}
          </Row>
          <Text color="textMuted">{explainRule(kind, school)}</Text>
          <RuleSources ruleId={kind} school={school} />
        </Card>
      ))}
      {debts.gt(0) && (
        <Card>
          <AmountRow label={t('names.debts')} amount={formatAmount(debts)} />
          <Row>
            <Badge label={t('result.deducted', { amount: formatAmount(result.deductedDebts) })} />
          </Row>
          <Text color="textMuted">{explainRule('debts', school)}</Text>
          <RuleSources ruleId="debts" school={school} />
        </Card>
      )}
    </Section>
  );
}
