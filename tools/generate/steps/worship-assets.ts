import { LANGUAGES } from '@companion/contracts/language';
import { GUIDES, localizeGuideSteps } from '@companion/knowledge-base/guides/bundled-guides';
import type { GuideSummary } from '@companion/knowledge-base/guides/localized-guide';
import { localizeOccasions } from '@companion/knowledge-base/supplications/bundled-supplications';
import { createContentAssets, resolveContentPath } from '../content-assets';
import type { GenerateStep } from '../generate-step';

/** The supplications and the guides. */
export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveContentPath('worship'),
  inputPaths: [],
  createFiles() {
    const valuesByPath: Record<string, unknown> = {};
    for (const language of LANGUAGES) {
      valuesByPath[`${language}/occasions`] = localizeOccasions(language);
      valuesByPath[`${language}/guides`] = GUIDES.map(
        ({ id, group, title, summary }): GuideSummary => ({
          id,
          group,
          title: title[language],
          summary: summary[language],
        }),
      );
      for (const guide of GUIDES) {
        const path = `${language}/steps/${guide.id.replaceAll('-', '_')}`;
        valuesByPath[path] = localizeGuideSteps(guide, language);
      }
    }
    return createContentAssets(valuesByPath);
  },
};
