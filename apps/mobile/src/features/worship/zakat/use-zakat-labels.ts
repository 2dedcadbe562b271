import type { Fraction } from '@companion/calculators/fractions';
import {
  roundZakatDue,
  type ZakatResult,
  type ZakatRule,
} from '@companion/calculators/zakat/compute-zakat';
import type { School } from '@companion/contracts/school';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { formatMoney, getDecimalCount } from '../../../services/calculators';

interface ZakatLabels {
  formatAmount: (amount: Fraction) => string;
  formatZakatDue: (result: ZakatResult) => string;
  explainRule: (rule: ZakatRule, school: School) => string;
}

export function useZakatLabels(currency: string): ZakatLabels {
  const { t } = useTranslation('worship/zakat');
  const language = useLanguage();
  return {
    formatAmount: (amount) => formatMoney(amount, currency, language),
    formatZakatDue: (result) =>
      formatMoney(roundZakatDue(result, getDecimalCount(currency)), currency, language),
    // A school with its own position has its own text, such as `rules.debts_shafii`.
    explainRule: (rule, school) =>
      t(`rules.${rule}`, { context: school, defaultValue: t(`rules.${rule}`) }),
  };
}
