import { ZERO } from '@companion/calculators/fractions';
import type { Division } from '@companion/calculators/inheritance/compute-shares';
import { allocateAmounts, settleEstate } from '@companion/calculators/inheritance/estate';
import { countHeirs } from '@companion/calculators/inheritance/heirs';
import type { Share } from '@companion/calculators/inheritance/share';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { formatMoney, getDecimalCount } from '../../../services/calculators';
import type { InheritanceCalculation } from './record-kinds';
import { useHeirLabels } from './use-heir-labels';

interface ShareSummary extends Share {
  label: string;
  /** The fraction, with the amount if the estate's value was entered. */
  totalText: string;
  /** Undefined for a single heir. */
  perPersonText?: string;
}

export function useShareSummaries(
  { currency, input }: InheritanceCalculation,
  { shares, remainder }: Division,
): ShareSummary[] {
  const { t } = useTranslation('worship/inheritance');
  const language = useLanguage();
  const formatHeirs = useHeirLabels(input.heirCounts);
  const decimalCount = getDecimalCount(currency);
  const { netEstate } = settleEstate(input.estate, decimalCount);
  const amounts = allocateAmounts(
    netEstate,
    [...shares.map(({ fraction }) => fraction), remainder],
    decimalCount,
  );

  return shares.map((share, index) => {
    function formatPortion(personCount: number): string {
      const fractionText = share.fraction.div(personCount).toFraction();
      if (netEstate.equals(0)) return fractionText;
      const amount = (amounts[index] ?? ZERO).div(personCount);
      const isExact = amount.equals(amount.round(decimalCount));
      return t(isExact ? 'result.portion' : 'result.roundedPortion', {
        fraction: fractionText,
        amount: formatMoney(amount, currency, language),
      });
    }
    const heirCount = countHeirs(input.heirCounts, [share.heir]);
    return {
      ...share,
      label: formatHeirs(share.heir),
      totalText: formatPortion(1),
      perPersonText:
        heirCount > 1 ? t('result.each', { portion: formatPortion(heirCount) }) : undefined,
    };
  });
}
