import { z } from 'zod';
import dataSources from './content/data-sources.json';

const dataSourceSchema = z.strictObject({
  /** A key under `licences.uses` in the locale files. */
  use: z.string(),
  name: z.string(),
  licence: z.string().optional(),
  url: z.url(),
});

export function listDataSources(): z.infer<typeof dataSourceSchema>[] {
  return z.array(dataSourceSchema).parse(dataSources);
}
