import { z } from 'zod';
import { defineSetting } from '../../../services/preferences';

/** Why the app opens the restore sheet at its next launch. */
export const pendingRestoreSetting = defineSetting(
  'device.pendingRestore',
  z.enum(['requested', 'interrupted']).nullable(),
  null,
);
