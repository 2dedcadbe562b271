import path from 'node:path';
import { LANGUAGES } from '@companion/contracts/language';
import { getTranslations, listTopics } from '@companion/knowledge-base/bundled-library';
import { localizeTopic, SUBJECTS } from '@companion/knowledge-base/topic-schema';
import { writeFileAtomically } from '../atomic-file';
import { getCorpusDirectory, resolveRepositoryPath } from '../repository-paths';
import { runCommand } from '../run-command';
import { assertCompleteCorpus } from '../verify-content/create-check-context';
import { readManualPages } from '../verify-content/manual-pages';
import { renderReviewPage } from './review-page';

await runCommand(() => {
  const language = LANGUAGES.find((code) => code === (process.argv[2] ?? 'en'));
  if (!language) throw new Error(`Usage: npm run export:review -- [${LANGUAGES.join('|')}]`);
  assertCompleteCorpus(getCorpusDirectory());

  const pages = readManualPages(getCorpusDirectory());
  const outputDirectory = resolveRepositoryPath('dist/review', language);
  for (const subject of SUBJECTS) {
    const topics = listTopics()
      .filter((topic) => topic.subject === subject)
      .map((topic) => localizeTopic(topic, language, getTranslations(language)));
    writeFileAtomically(
      path.join(outputDirectory, `${subject}.html`),
      renderReviewPage(subject, topics, pages),
    );
  }
  console.log(`Wrote one page for each of ${SUBJECTS.length} subjects to ${outputDirectory}`);
});
