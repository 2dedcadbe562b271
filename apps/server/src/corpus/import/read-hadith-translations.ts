import type { HadithEvidence, HadithTranslation } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import { listMissingFiles } from './corpus-files';
import { getEditionFile, readEdition, type Edition, type EditionEntry } from './read-edition';
import { HADEETHENC_FILES, readHadeethEnc, type HadeethEncRecord } from './read-hadeethenc';
import { repairBengali, repairUrdu } from './repair-translations';

interface TranslatedEdition {
  edition: Edition;
  repairText: (entry: EditionEntry) => string;
}

interface HadithTranslations {
  findTranslation: (evidence: HadithEvidence) => HadithTranslation | undefined;
  /** What is published about a hadith in the language, apart from its collection's English. */
  getSearchText: (evidence: HadithEvidence) => string;
}

const TRANSLATED_COLLECTIONS = ['bukhari', 'muslim'] as const;
const TRANSLATED_EDITIONS: Partial<Record<Language, TranslatedEdition>> = {
  ur: { edition: 'urd', repairText: repairUrdu },
  bn: { edition: 'ben', repairText: repairBengali },
};
/** The files do not name their translators. */
const EDITION_PUBLISHER = 'hadith-api';

/**
 * A translation is about as long as its vowelled Arabic. A much shorter one is cut off or says
 * "as above", and a much longer one holds other hadith or commentary.
 */
const MIN_LENGTH_RATIO = 0.25;
const MAX_LENGTH_RATIO = 2.5;

export const HADITH_TRANSLATION_FILES = [
  ...Object.values(HADEETHENC_FILES),
  ...Object.values(TRANSLATED_EDITIONS).flatMap(({ edition }) =>
    TRANSLATED_COLLECTIONS.map((collection) => getEditionFile(edition, collection)),
  ),
];

function readEditionTexts(corpusDirectory: string, language: Language): Map<string, string> {
  const translatedEdition = TRANSLATED_EDITIONS[language];
  if (!translatedEdition) return new Map();

  const { edition, repairText } = translatedEdition;
  const entries = TRANSLATED_COLLECTIONS.flatMap((collection) =>
    listMissingFiles(corpusDirectory, [getEditionFile(edition, collection)]).length > 0
      ? []
      : readEdition(corpusDirectory, edition, collection),
  );
  return new Map(entries.map((entry) => [entry.ref, repairText(entry)]));
}

function mapToTranslation(record: HadeethEncRecord, language: Language): HadithTranslation {
  const { hadith_text: text, publisher, explanation } = record;
  return { language, text, publisher, explanation: explanation === '' ? undefined : explanation };
}

/** A missing file has no translations. */
export function readHadithTranslations(
  corpusDirectory: string,
  language: Language,
): HadithTranslations {
  const findRecord = readHadeethEnc(corpusDirectory, language);
  const editionTexts = readEditionTexts(corpusDirectory, language);

  function findEditionText({ ref, arabicText, isSummary }: HadithEvidence): string | undefined {
    // The Bengali repeats an error for which our summary replaces the English.
    if (isSummary) return undefined;
    const text = editionTexts.get(ref) ?? '';
    const lengthRatio = text.length / arabicText.length;
    return lengthRatio >= MIN_LENGTH_RATIO && lengthRatio <= MAX_LENGTH_RATIO ? text : undefined;
  }

  /** Prefers a translation of the very wording. In English that is the collection's own text. */
  function findTranslation(evidence: HadithEvidence): HadithTranslation | undefined {
    const record = findRecord(evidence.ref, 'same');
    if (record) return mapToTranslation(record, language);

    const editionText = findEditionText(evidence);
    if (editionText) return { language, text: editionText, publisher: EDITION_PUBLISHER };

    const variant = findRecord(evidence.ref, 'variant') ?? findRecord(evidence.ref, 'parallel');
    if (!variant || language === 'en') return undefined;
    return { ...mapToTranslation(variant, language), variantArabicText: variant.hadith_text_ar };
  }

  /** Parallel narrations are left out, because they would fill the results with one hadith. */
  function getSearchText(evidence: HadithEvidence): string {
    const record = findRecord(evidence.ref, 'same') ?? findRecord(evidence.ref, 'variant');
    return [
      findEditionText(evidence),
      record?.title,
      record?.hadith_text,
      record?.explanation,
      record?.benefits,
    ]
      .filter(Boolean)
      .join('\n');
  }

  return { findTranslation, getSearchText };
}
