import { z } from 'zod';

/** What the context of a term says about it. `findQualifiers` derives the last three. */
const qualifierSchema = z.enum([
  'plant',
  'crop',
  'microbial',
  'fish',
  'lawful-species',
  'dairy',
  'halal',
  'flavour',
  'extract',
  'vinegar',
  'alcohol-free',
  'vegetarian-rennet',
  'additive-class',
  'disjunction',
  /** "is", which makes a question of the item that it starts. */
  'interrogative',
  /** "certified", "JAKIM": a word that may accompany a claim about the whole product. */
  'certification',
  'in-flavouring',
  'itemized',
  'named',
]);
export type Qualifier = z.infer<typeof qualifierSchema>;

const roleSchema = z.enum([
  /** Something that is eaten. */
  'substance',
  /** A word that names no substance: "organic", "dried", "France". */
  'descriptor',
  /** A descriptor that a phrase may skip: "of", "de". */
  'connector',
  'conjunction',
  /** "with", "contains". */
  'inclusion',
  /** "Ingredients". */
  'header',
  /** "not", which cancels a claim such as "halal" or "pork-free". */
  'denial',
  /** "sans porc". */
  'negation-prefix',
  /** "pork-free". */
  'negation-suffix',
  /** "free from", which can govern a comma-separated list. */
  'free-from-marker',
  /** "may contain". */
  'trace-marker',
  /** Starts storage, nutrition or other text that lists no ingredients. */
  'statement-marker',
  /** "illegible", which a transcription has in place of missing text. */
  'gap-marker',
]);
export type Role = z.infer<typeof roleSchema>;

const claimSchema = z.enum(['halal', 'vegetarian']);
export type Claim = z.infer<typeof claimSchema>;

const termDefinitionSchema = z.strictObject({
  role: roleSchema.default('substance'),
  ruleId: z.string().default('permitted'),
  /** What the term says about its neighbour. */
  qualifier: qualifierSchema.optional(),
  /** What the term says about the whole product when it stands by itself. */
  claim: claimSchema.optional(),
  /** The rule that replaces `ruleId` under a qualifier. The first key that applies wins. */
  overrides: z.partialRecord(qualifierSchema, z.string()).optional(),
});

export type TermDefinition = z.infer<typeof termDefinitionSchema> & { additive?: Additive };

export const termGroupSchema = termDefinitionSchema.extend({
  subject: z.string(),
  /** Keyed by language code. Every label is matched against all languages at once. */
  terms: z.record(z.string(), z.array(z.string().min(1))),
});
export type TermGroup = z.infer<typeof termGroupSchema>;

export const additiveSchema = z.strictObject({
  code: z.string().regex(/^E\d{3,4}[a-z]?$/),
  name: z.string(),
  origin: z.enum([
    'plant',
    'mineral',
    'synthetic',
    'microbial',
    'animal-product',
    'mixed',
    'animal',
    'insect',
    'alcohol',
  ]),
  /** Replaces the rule that follows from `origin`. */
  ruleId: z.string().optional(),
});
export type Additive = z.infer<typeof additiveSchema>;

/** `Vocabulary` as JSON. */
export interface SerializedVocabulary {
  definitions: TermDefinition[];
  phrases: [phrase: string, definitionIndex: number | null][];
  connectors: string[];
  words: string[];
  flaggedWords: string[];
  markerWords: string[];
  spellingIndex: [key: string, words: string[]][];
}
