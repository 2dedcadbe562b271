import { computeZakat, roundZakatDue } from '@companion/calculators/zakat/compute-zakat';
import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../i18n/format-date';
import { useLanguage } from '../../../i18n/language-context';
import {
  createCalculationParams,
  formatMoney,
  getDecimalCount,
  useSelectedSchool,
} from '../../../services/calculators';
import { ListRow } from '../../../ui';
import type { ZakatCalculation } from '../zakat';

export function SavedZakatRow({ calculation }: { calculation: ZakatCalculation }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [school] = useSelectedSchool(calculation.school);
  const { input, currency } = calculation;
  const zakatDue = roundZakatDue(computeZakat(input, school), getDecimalCount(currency));
  return (
    <ListRow
      icon={HandCoins}
      title={formatMoney(zakatDue, currency, language)}
      subtitle={`${t(`schools.${school}`)} · ${formatDate(calculation.calculatedAt, language)}`}
      onPress={() =>
        router.push({ pathname: '/zakat/result', params: createCalculationParams(calculation) })
      }
    />
  );
}
