import { SCHOOLS, type School } from '@companion/contracts/school';
import type { Citation } from '@companion/knowledge-base/citation';
import { MANUAL_IDS, MANUALS } from '@companion/knowledge-base/manuals';
import type { CheckResult } from './content-check';
import { findPagesWithTerms, selectCitedPages, type PagesByManual } from './manual-pages';

type UncheckedCitation = Omit<Citation, 'work'> & { work: string };

/** A topic, a step of a guide or a rule of a calculator. */
interface ItemWithPositions {
  id: string;
  positions?: Partial<Record<School, { basis?: string; citation?: UncheckedCitation }>>;
}

/** Terms that occur together on more pages do not identify a ruling. A policy, not a measurement. */
const MAX_MATCHING_PAGE_COUNT = 3;
/** These pages of the edition appear to be a modern supplement. */
const NUR_AL_IDAH_SUPPLEMENT = { firstPage: 117, lastPage: 158 };

function findCitationFailure(
  school: School,
  citation: UncheckedCitation,
  pagesByManual: PagesByManual,
): string | undefined {
  const { work, page, endPage = page, searchTerms } = citation;
  const manualId = MANUAL_IDS.find((id) => id === work && MANUALS[id].school === school);
  if (!manualId) return 'is not a manual of that school';

  const { firstPage, lastPage } = NUR_AL_IDAH_SUPPLEMENT;
  if (manualId === 'hanafi-nur-al-idah' && endPage >= firstPage && page <= lastPage)
    return 'is in a modern supplement';

  const matchingPages = findPagesWithTerms(pagesByManual.get(manualId) ?? [], searchTerms);
  const isLocated = selectCitedPages(matchingPages, citation).length > 0;
  if (!isLocated) return 'does not contain all of searchTerms';
  if (matchingPages.length > MAX_MATCHING_PAGE_COUNT) {
    return `has searchTerms that occur on ${matchingPages.length} pages, more than ${MAX_MATCHING_PAGE_COUNT}`;
  }
  return undefined;
}

/** Checks that the search terms of each citation locate its page in a manual of its own school. */
export function verifyCitations(
  items: ItemWithPositions[],
  pagesByManual: PagesByManual,
): CheckResult {
  const citations = items.flatMap(({ id, positions }) =>
    SCHOOLS.flatMap((school) => {
      const citation = positions?.[school]?.citation;
      return citation ? { id, school, citation } : [];
    }),
  );
  return {
    counts: { citations: citations.length },
    failures: citations.flatMap(({ id, school, citation }) => {
      const failure = findCitationFailure(school, citation, pagesByManual);
      return failure
        ? `${id}, ${school}: ${citation.work} ${citation.volume}:${citation.page} ${failure}`
        : [];
    }),
  };
}
