import { SCHOOL_PREFERENCES } from '@companion/contracts/school';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from '../../ui';
import { schoolSetting } from './app-settings';
import { useSetting } from './settings-context';

export function SchoolPicker(): ReactNode {
  const { t } = useTranslation();
  const [school, setSchool] = useSetting(schoolSetting);
  const options = SCHOOL_PREFERENCES.map((value) => ({ value, label: t(`schools.${value}`) }));
  return <OptionList options={options} selectedValue={school} onSelect={setSchool} />;
}
