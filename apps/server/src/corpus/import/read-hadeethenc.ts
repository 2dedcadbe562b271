import type { Language } from '@companion/contracts/language';
import { z } from 'zod';
import { listMissingFiles, readCorpusFile } from './corpus-files';
import linkFile from './hadeethenc-links.json';

export const HADEETHENC_FILES: Record<Language, string> = {
  en: 'hadeethenc/en-1.25.0.json.gz',
  ur: 'hadeethenc/ur-1.36.0.json.gz',
  bn: 'hadeethenc/bn-1.56.0.json.gz',
  ms: 'hadeethenc/ms-1.2.0.json.gz',
  so: 'hadeethenc/so-1.19.0.json.gz',
  fr: 'hadeethenc/fr-1.17.0.json.gz',
};

/**
 * How a record relates to a ref, by the computed overlap of their Arabic: it has the ref's wording,
 * it is an excerpt or a variant of it, or it comes from a parallel narration.
 */
type LinkType = 'same' | 'variant' | 'parallel';

/** Record IDs by ref, the closest first. The weak records 65065 and 10877 are not linked. */
const RECORD_IDS: Record<LinkType, Partial<Record<string, number[]>>> = linkFile;

const fileSchema = z.object({
  version: z.string(),
  fields: z.array(z.string()),
  rows: z.array(z.array(z.string())),
});

const recordSchema = z.object({
  id: z.coerce.number(),
  title: z.string(),
  hadith_text: z.string(),
  hadith_text_ar: z.string(),
  explanation: z.string(),
  benefits: z.string(),
});

export type HadeethEncRecord = z.infer<typeof recordSchema> & { publisher: string };
type HadeethEncLookup = (ref: string, linkType: LinkType) => HadeethEncRecord | undefined;

function readRecords(corpusDirectory: string, language: Language): HadeethEncRecord[] {
  const file = HADEETHENC_FILES[language];
  if (listMissingFiles(corpusDirectory, [file]).length > 0) return [];

  const { version, fields, rows } = readCorpusFile(corpusDirectory, file, fileSchema);
  return rows.map((row) => ({
    ...recordSchema.parse(Object.fromEntries(fields.map((field, index) => [field, row[index]]))),
    publisher: `HadeethEnc.com, v${version}`,
  }));
}

/** HadeethEnc's terms forbid any change to a record's text, and require its version in the credit. */
export function readHadeethEnc(corpusDirectory: string, language: Language): HadeethEncLookup {
  const recordsById = new Map(
    readRecords(corpusDirectory, language).map((record) => [record.id, record]),
  );
  return (ref, linkType) =>
    RECORD_IDS[linkType][ref]
      ?.map((id) => recordsById.get(id))
      .find((record) => record?.hadith_text);
}
