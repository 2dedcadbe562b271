import type { Language } from '@companion/contracts/language';
import type { CollectionDefinition } from '../../../database/collection-definition';

export interface Scan {
  id: string;
  kind: 'translate' | 'halal';
  /** Relative to the file store. Absent when the ingredients were typed or looked up. */
  imagePath?: string;
  targetLang?: Language;
  sourceText: string;
  resultText: string;
  /** The product's name, or the start of the translation. */
  title?: string;
  /** The first verse or hadith that a translation recognized. */
  sourceRef?: string;
  verdict?: 'halal' | 'doubtful' | 'haram';
  barcode?: string;
  /**
   * The structured result, which the feature of this `kind` validates. It is embedded because
   * RxDB has no transaction that could save or delete two documents together.
   */
  details?: object;
  createdAt: string;
}

export const scanCollection: CollectionDefinition<Scan> = {
  name: 'scans',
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

export const scansCollections = [scanCollection];
