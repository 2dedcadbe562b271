import { z } from 'zod';
import { defineSetting } from '../../../services/preferences';

/** Consent to send barcodes to a third party, so it is off by default and left out of backups. */
export const autoLookupSetting = defineSetting('device.halalAutoLookup', z.boolean(), false);
