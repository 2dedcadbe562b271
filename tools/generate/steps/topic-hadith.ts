import path from 'node:path';
import type { HadithEvidence, HadithTranslation } from '@companion/contracts/evidence';
import { LANGUAGES, type Language } from '@companion/contracts/language';
import { readAdmittedHadith } from '../../../apps/server/src/corpus/import/read-hadith';
import { readHadithTranslations } from '../../../apps/server/src/corpus/import/read-hadith-translations';
import { getCorpusDirectory } from '../../repository-paths';
import { createContentAssets, resolveContentPath } from '../content-assets';
import type { GenerateStep } from '../generate-step';
import { readTopics, TOPIC_DIRECTORY } from '../library/topic-files';

function readTranslationsByRef(
  evidence: HadithEvidence[],
  language: Language,
): Partial<Record<string, HadithTranslation>> {
  const { findTranslation } = readHadithTranslations(getCorpusDirectory(), language);
  return Object.fromEntries(evidence.map((hadith) => [hadith.ref, findTranslation(hadith)]));
}

/** The hadith that topics cite, and their translations. Without the corpus they are our summaries. */
export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveContentPath('topic_hadith'),
  inputPaths: [
    TOPIC_DIRECTORY,
    path.join(getCorpusDirectory(), 'hadith'),
    path.join(getCorpusDirectory(), 'hadeethenc'),
  ],
  createFiles() {
    const citedRefs = new Set(readTopics().flatMap(({ hadithRefs }) => hadithRefs));
    const evidence = readAdmittedHadith(getCorpusDirectory())
      .map((hadith) => hadith.evidence)
      .filter(({ ref }) => citedRefs.has(ref));
    const translations = LANGUAGES.map(
      (language) => [language, readTranslationsByRef(evidence, language)] as const,
    );
    return createContentAssets({ evidence, ...Object.fromEntries(translations) });
  },
};
