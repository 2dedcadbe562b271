import { z } from 'zod';
import dataSources from './content/data-sources.json';
import englishTexts from './locales/en.json';

const USE_TEXTS = englishTexts.licences.uses;

const dataSourceSchema = z.strictObject({
  /** A key under `licences.uses` in the locale files. */
  use: z.enum(Object.keys(USE_TEXTS) as (keyof typeof USE_TEXTS)[]),
  name: z.string(),
  licence: z.string().optional(),
  url: z.url(),
});

export function listDataSources(): z.infer<typeof dataSourceSchema>[] {
  return z.array(dataSourceSchema).parse(dataSources);
}
