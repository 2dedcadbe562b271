import { useTranslation } from 'react-i18next';
import { useOrderedSchools } from '../../../../services/preferences';
import type { PositionGroup } from './position-groups';

/** Returns a function that names, in one line, the schools that a group lacks, if any. */
export function useMissingPositionsText(): (group: PositionGroup) => string | undefined {
  const { t } = useTranslation(['ask/conversation', 'common']);
  const schools = useOrderedSchools();
  return (group) => {
    const names = schools
      .filter((school) => group.schools[school] === '')
      .map((school) => t(`common:schools.${school}`));
    if (names.length === 0) return undefined;
    return t('answer.schools.someMissing', { schools: names.join(t('answer.schools.separator')) });
  };
}
