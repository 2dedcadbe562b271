import { languageSchema } from '@companion/contracts/language';
import { z } from 'zod';
import type { CollectionDefinition } from '../../../database/collection-definition';
import { storedHalalResultSchema, storedStatusSchema } from './stored-halal-result';
import { storedTranslationSchema } from './stored-translation';

const scanSummarySchema = z.object({
  targetLang: languageSchema.optional(),
  sourceText: z.string(),
  resultText: z.string(),
  /** The product's name, or the start of the translation. */
  title: z.string().optional(),
  /** The first verse or hadith that a translation recognized. */
  sourceRef: z.string().optional(),
  verdict: storedStatusSchema.optional(),
  barcode: z.string().optional(),
});

/** `details` is embedded because RxDB has no transaction across documents. */
const scanContentSchema = z.discriminatedUnion('kind', [
  scanSummarySchema.extend({ kind: z.literal('translate'), details: storedTranslationSchema }),
  scanSummarySchema.extend({ kind: z.literal('halal'), details: storedHalalResultSchema }),
]);
export type ScanContent = z.infer<typeof scanContentSchema>;

const scanSchema = scanContentSchema.and(
  z.object({
    id: z.string(),
    /** Relative to the file store. Absent when the ingredients were typed or looked up. */
    imagePath: z.string().optional(),
    createdAt: z.iso.datetime(),
  }),
);
export type Scan = z.infer<typeof scanSchema>;

/** True for a halal check of a list of which a part is missing. */
export function isIncompleteScan(scan: Scan): boolean {
  return scan.kind === 'halal' && scan.details.isIncomplete;
}

export const scanCollection: CollectionDefinition<Scan> = {
  name: 'scans',
  backupRules: { getFilePath: ({ imagePath }) => imagePath },
  documentSchema: scanSchema,
  schema: {
    version: 0,
    type: 'object',
    primaryKey: 'id',
    properties: {
      id: { type: 'string', maxLength: 36 },
      kind: { type: 'string' },
      imagePath: { type: 'string' },
      targetLang: { type: 'string' },
      sourceText: { type: 'string' },
      resultText: { type: 'string' },
      title: { type: 'string' },
      sourceRef: { type: 'string' },
      verdict: { type: 'string' },
      barcode: { type: 'string' },
      details: { type: 'object' },
      createdAt: { type: 'string', maxLength: 24 },
    },
    required: ['id', 'kind', 'sourceText', 'resultText', 'createdAt'],
    indexes: ['createdAt'],
  },
};
