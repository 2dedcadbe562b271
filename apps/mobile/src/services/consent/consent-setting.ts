import { z } from 'zod';
import { defineSetting } from '../preferences';

/** The model provider that the user agreed to. Null means no consent. */
export const consentedProviderSetting = defineSetting(
  'consentedProvider',
  z.string().nullable(),
  null,
);
