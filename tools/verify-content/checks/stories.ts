import { listStories } from '@companion/stories/catalog';
import { loadStoryPages } from '@companion/stories/story-pages';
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
  const { counts, failures } = verifyRefs(context, pages, { hadithSummary: 'translated' });
  const searchTermFailures = pages.flatMap(({ id, sources }) =>
    sources.flatMap(({ ref, searchTerms }) => verifySearchTerms(context, { id, ref }, searchTerms)),
  );
  return {
    counts: { stories: listStories().length, ...counts },
    failures: [...failures, ...searchTermFailures],
  };
};
