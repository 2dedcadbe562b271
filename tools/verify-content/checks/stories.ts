import { listStories } from '@companion/stories/catalog';
import { loadStoryPages } from '@companion/stories/story-pages';
import { loadStoryQuestions } from '@companion/stories/story-questions';
import type { ContentCheck } from '../content-check';
import { verifyRefs } from '../verify-refs';
import { verifySearchTerms } from '../verify-search-terms';

export const verifyContent: ContentCheck = (context) => {
  const pages = listStories().flatMap((story) =>
    loadStoryPages(story.id).map(({ sources }, pageIndex) => ({
      id: `${story.id}[${pageIndex}]`,
      refs: sources.map(({ ref }) => ref),
      sources,
    })),
  );
  const questions = listStories().flatMap((story) =>
    loadStoryQuestions(story.id).map(({ source }, questionIndex) => ({
      id: `${story.id}.questions[${questionIndex}]`,
      refs: [source.ref],
      sources: [source],
    })),
  );
  const items = [...pages, ...questions];
  const { counts, failures } = verifyRefs(context, items, { hadithSummary: 'translated' });
  const searchTermFailures = items.flatMap(({ id, sources }) =>
    sources.flatMap(({ ref, searchTerms }) => verifySearchTerms(context, { id, ref }, searchTerms)),
  );
  return {
    counts: {
      stories: listStories().length,
      pages: pages.length,
      questions: questions.length,
      ...counts,
    },
    failures: [...failures, ...searchTermFailures],
  };
};
