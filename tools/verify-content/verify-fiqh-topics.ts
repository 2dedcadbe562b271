import { SCHOOLS, type School } from '@companion/contracts/school';
import type { Citation, FiqhTopic } from '../../apps/server/src/corpus/fiqh-topics/fiqh-topic';
import { MANUALS, type ManualId } from '../../apps/server/src/corpus/fiqh-topics/manuals';
import type { CheckResult } from './content-check';
import { findPagesWithTerms, type ManualPage } from './manual-pages';

const MIN_TOPIC_COUNT = 200;
const MIN_SOURCED_CLASSICAL_SHARE = 0.9;
/** Terms that occur together on more pages do not identify a ruling. */
const MAX_MATCHING_PAGE_COUNT = 3;
/** These pages of the edition appear to be a modern supplement. */
const NUR_AL_IDAH_SUPPLEMENT = { firstPage: 117, lastPage: 158 };

export function findCitationFailure(
  school: School,
  citation: Citation,
  pages: ManualPage[],
): string | undefined {
  const { work, volume, page, endPage = page, searchTerms } = citation;
  if (MANUALS[work].school !== school) return 'is a manual of another school';

  const { firstPage, lastPage } = NUR_AL_IDAH_SUPPLEMENT;
  if (work === 'hanafi-nur-al-idah' && endPage >= firstPage && page <= lastPage)
    return 'is in a modern supplement';

  const matchingPages = findPagesWithTerms(pages, searchTerms);
  const isLocated = matchingPages.some(
    (match) => match.volume === volume && match.page >= page && match.page <= endPage,
  );
  if (!isLocated) return 'does not contain all of searchTerms';
  if (matchingPages.length > MAX_MATCHING_PAGE_COUNT) {
    return `has searchTerms that occur on ${matchingPages.length} pages, more than ${MAX_MATCHING_PAGE_COUNT}`;
  }
  return undefined;
}

export function verifyCitations(
  topic: FiqhTopic,
  pagesByManual: ReadonlyMap<ManualId, ManualPage[]>,
): string[] {
  return SCHOOLS.flatMap((school) => {
    const position = topic.positions[school];
    if (position.basis === 'unsourced') return [];

    const { citation } = position;
    const failure = findCitationFailure(school, citation, pagesByManual.get(citation.work) ?? []);
    return failure
      ? `${topic.id}, ${school}: ${citation.work} ${citation.volume}:${citation.page} ${failure}`
      : [];
  });
}

export function verifyCoverage(topics: FiqhTopic[]): CheckResult {
  const positions = topics.flatMap(({ kind, positions: bySchool }) =>
    SCHOOLS.map((school) => ({ kind, basis: bySchool[school].basis })),
  );
  const countBasis = (expectedBasis: string): number =>
    positions.filter(({ basis }) => basis === expectedBasis).length;
  const classicalPositions = positions.filter(({ kind }) => kind === 'classical');
  const sourcedCount = classicalPositions.filter(({ basis }) => basis !== 'unsourced').length;

  const failures: string[] = [];
  if (topics.length < MIN_TOPIC_COUNT)
    failures.push(`topics.length must be >= ${MIN_TOPIC_COUNT}, received ${topics.length}`);
  if (sourcedCount < MIN_SOURCED_CLASSICAL_SHARE * classicalPositions.length) {
    failures.push(
      `${MIN_SOURCED_CLASSICAL_SHARE * 100}% of classical positions must be sourced, received ${sourcedCount} of ${classicalPositions.length}`,
    );
  }
  return {
    counts: {
      topics: topics.length,
      'stated positions': countBasis('stated'),
      inferred: countBasis('inferred'),
      unsourced: countBasis('unsourced'),
      'classical positions': classicalPositions.length,
      'of those sourced': sourcedCount,
    },
    failures,
  };
}
