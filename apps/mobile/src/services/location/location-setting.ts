import { defineSetting } from '../preferences';
import { savedLocationSchema } from './saved-location';

/** The chosen city or the last device position. Null means that neither exists yet. */
export const locationSetting = defineSetting('location', savedLocationSchema.nullable(), null);
