import type { HadithEvidence, HadithGrade } from '@companion/contracts/evidence';
import type { HadithCollection } from './source-ref';

export type HadithAttribution = Required<Pick<HadithEvidence, 'speaker' | 'isSpeakerCertain'>>;
export type HadithGrading = Pick<HadithEvidence, 'grade' | 'grades' | 'isDisputed'> &
  HadithAttribution;

/** 'unrated' is a grade that says nothing about authenticity, such as "-" or "Maqtu". */
type Rating = 'sahih' | 'hasan' | 'weak' | 'fabricated' | 'unrated';

/** A compound grade takes its lowest part: "Shadh, Sahih" is weak. "Hasan Sahih" is sahih. */
function parseRating(grade: string): Rating {
  if (/mawdu|batil/i.test(grade)) return 'fabricated';
  if (/daif|shadh|munkar|malool/i.test(grade)) return 'weak';
  if (/sahih/i.test(grade)) return 'sahih';
  if (/hasan/i.test(grade)) return 'hasan';
  return /mursal/i.test(grade) ? 'weak' : 'unrated';
}

/** False when no grader rates the report, or all who do accept it. */
export function hasWeakGrade(grades: HadithGrade[]): boolean {
  return grades.some(({ grade }) => ['weak', 'fabricated'].includes(parseRating(grade)));
}

/**
 * One grader's mark is enough: doubtful words must not be attributed to the Prophet. The absence of
 * a mark proves nothing, because most graders rate only the chain.
 */
function readSpeakerMarks(grades: HadithGrade[]): HadithAttribution {
  const isSuccessor = grades.some(({ grade }) => /maqtu/i.test(grade));
  const isCompanion = grades.some(({ grade }) => /mauquf|muquf/i.test(grade));
  if (isSuccessor && isCompanion)
    return { speaker: 'companionOrSuccessor', isSpeakerCertain: true };
  if (isSuccessor) return { speaker: 'successor', isSpeakerCertain: true };
  if (isCompanion) return { speaker: 'companion', isSpeakerCertain: true };
  return { speaker: 'prophet', isSpeakerCertain: false };
}

/**
 * Applies the admission rule, and returns undefined for a hadith that fails it. A hadith is admitted
 * when it is in Bukhari or Muslim, or when it has graders, at least half of them call it sahih or
 * hasan, and none calls it fabricated.
 */
export function gradeHadith(
  collection: HadithCollection,
  grades: HadithGrade[],
): HadithGrading | undefined {
  const attribution = readSpeakerMarks(grades);
  if (collection === 'bukhari' || collection === 'muslim') {
    return { grade: 'sahih', grades, isDisputed: false, ...attribution };
  }

  const ratings = grades.map(({ grade }) => parseRating(grade));
  const sahihCount = ratings.filter((rating) => rating === 'sahih').length;
  const hasanCount = ratings.filter((rating) => rating === 'hasan').length;
  if (ratings.length === 0 || ratings.includes('fabricated')) return undefined;
  if (sahihCount + hasanCount < ratings.length / 2) return undefined;

  return {
    grade: sahihCount > hasanCount ? 'sahih' : 'hasan',
    grades,
    isDisputed: ratings.includes('weak'),
    ...attribution,
  };
}
