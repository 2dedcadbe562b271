import { RECITER_IDS } from '@companion/scripture/word-timings';
import { z } from 'zod';
import { defineSetting } from '../../../services/preferences';

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5] as const;

export const reciterSetting = defineSetting('reciter', z.enum(RECITER_IDS), 'alafasy');
export const playbackRateSetting = defineSetting('recitationRate', z.literal(PLAYBACK_RATES), 1);
export const continuousPlaySetting = defineSetting('recitationIsContinuous', z.boolean(), false);
