import path from 'node:path';
import type { HadithEvidence, HadithTranslation } from '@companion/contracts/evidence';
import { LANGUAGES, type Language } from '@companion/contracts/language';
import { GUIDE_STEPS } from '@companion/knowledge-base/guides/bundled-guides';
import { localizeOccasions } from '@companion/knowledge-base/supplications/bundled-supplications';
import { listEntries } from '@companion/knowledge-base/supplications/localized-supplication';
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

function listCitedRefs(): string[] {
  const entries = listEntries(localizeOccasions('en'));
  return [
    ...readTopics().flatMap(({ hadithRefs }) => hadithRefs),
    ...entries.flatMap(({ supplication, refs }) => refs.concat(supplication.ref ?? [])),
    ...GUIDE_STEPS.flatMap(({ refs }) => refs),
  ];
}

/** The library's hadith and their translations. Without the corpus they are our summaries. */
export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveContentPath('topic_hadith'),
  inputPaths: [
    TOPIC_DIRECTORY,
    path.join(getCorpusDirectory(), 'hadith'),
    path.join(getCorpusDirectory(), 'hadeethenc'),
  ],
  createFiles() {
    const citedRefs = new Set(listCitedRefs());
    const evidence = readAdmittedHadith(getCorpusDirectory())
      .map((hadith) => hadith.evidence)
      .filter(({ ref }) => citedRefs.has(ref));
    const translations = LANGUAGES.map(
      (language) => [language, readTranslationsByRef(evidence, language)] as const,
    );
    return createContentAssets({ evidence, ...Object.fromEntries(translations) });
  },
};
