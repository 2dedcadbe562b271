import { languageSchema } from '@companion/contracts/language';
import { schoolPreferenceSchema } from '@companion/contracts/school';
import { z } from 'zod';
import { THEME_NAMES } from '../../ui/theme/themes';
import { defineSetting } from './setting';

/** Null follows the system's light or dark appearance. */
export const themeSetting = defineSetting('theme', z.enum(THEME_NAMES).nullable(), null);

/** Null follows the system's language. */
export const languageSetting = defineSetting('language', languageSchema.nullable(), null);

export const schoolSetting = defineSetting('defaultSchool', schoolPreferenceSchema, 'all');

export const onboardedSetting = defineSetting('onboarded', z.boolean(), false);
