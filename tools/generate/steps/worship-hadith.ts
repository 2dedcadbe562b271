import path from 'node:path';
import { GUIDE_STEPS } from '@companion/knowledge-base/guides/bundled-guides';
import { localizeOccasions } from '@companion/knowledge-base/supplications/bundled-supplications';
import { listEntries } from '@companion/knowledge-base/supplications/localized-supplication';
import { readAdmittedHadith } from '../../../apps/server/src/corpus/import/read-hadith';
import { getCorpusDirectory } from '../../repository-paths';
import { createContentAssets, resolveContentPath } from '../content-assets';
import type { GenerateStep } from '../generate-step';

/** The hadith that supplications and guides cite. Without the corpus, only the summarized ones. */
export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveContentPath('worship_hadith'),
  inputPaths: [path.join(getCorpusDirectory(), 'hadith')],
  createFiles() {
    const entries = listEntries(localizeOccasions('en'));
    const citedRefs = new Set([
      ...entries.map(({ supplication }) => supplication.ref),
      ...[...entries, ...GUIDE_STEPS].flatMap(({ refs }) => refs),
    ]);
    const evidence = readAdmittedHadith(getCorpusDirectory())
      .map((hadith) => hadith.evidence)
      .filter(({ ref }) => citedRefs.has(ref));
    return createContentAssets({ evidence });
  },
};
