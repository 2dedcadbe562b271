import { SCHOOLS, type School } from '@companion/contracts/school';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Row } from '../../ui';
import { schoolSetting, useSettingValue } from '../preferences';

/** The school whose result is shown. Changing it does not change the user's own school. */
export function useSelectedSchool(initialSchool?: School): [School, (school: School) => void] {
  const preferredSchool = useSettingValue(schoolSetting);
  return useState<School>(
    initialSchool ?? (preferredSchool === 'all' ? SCHOOLS[0] : preferredSchool),
  );
}

interface SchoolChipsProps {
  selectedSchool: School;
  onSelect: (school: School) => void;
}

export function SchoolChips({ selectedSchool, onSelect }: SchoolChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" gap="xs" wraps>
      {SCHOOLS.map((school) => (
        <Chip
          key={school}
          label={t(`schools.${school}`)}
          isSelected={school === selectedSchool}
          onPress={() => onSelect(school)}
        />
      ))}
    </Row>
  );
}
