import type { School } from '@companion/contracts/school';
import { useTranslation } from 'react-i18next';

export function useSchoolNames(): (schools: readonly School[]) => string {
  const { t } = useTranslation();
  return (schools) => schools.map((school) => t(`schools.${school}`)).join(' · ');
}
