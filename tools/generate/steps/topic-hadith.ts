import path from 'node:path';
import { readAdmittedHadith } from '../../../apps/server/src/corpus/import/read-hadith';
import { getCorpusDirectory } from '../../repository-paths';
import { createContentAssets, resolveContentPath } from '../content-assets';
import type { GenerateStep } from '../generate-step';
import { readTopics, TOPIC_DIRECTORY } from '../library/topic-files';

/** The hadith that topics cite. Without the corpus they are our summaries. */
export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveContentPath('topic_hadith'),
  inputPaths: [TOPIC_DIRECTORY, path.join(getCorpusDirectory(), 'hadith')],
  createFiles() {
    const citedRefs = new Set(readTopics().flatMap(({ hadithRefs }) => hadithRefs));
    const evidence = readAdmittedHadith(getCorpusDirectory())
      .map((hadith) => hadith.evidence)
      .filter(({ ref }) => citedRefs.has(ref));
    return createContentAssets({ evidence });
  },
};
