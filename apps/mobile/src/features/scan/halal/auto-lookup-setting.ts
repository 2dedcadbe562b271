import { z } from 'zod';
import { defineSetting } from '../../../services/preferences';

/** Off by default, because a lookup sends the barcode to a third party. */
export const autoLookupSetting = defineSetting('halalAutoLookup', z.boolean(), false);
