import { SCHOOLS, type School } from '@companion/contracts/school';
import { schoolSetting } from './app-settings';
import { useSettingValue } from './settings-context';

/** Returns the four schools with the user's own first. */
export function useOrderedSchools(): readonly School[] {
  const preferredSchool = useSettingValue(schoolSetting);
  if (preferredSchool === 'all') return SCHOOLS;
  return [preferredSchool, ...SCHOOLS.filter((school) => school !== preferredSchool)];
}
