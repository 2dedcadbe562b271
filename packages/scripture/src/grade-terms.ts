/** In the order in which a grade is read out. */
const TERM_PATTERNS = [
  ['hasan', /hasan/i],
  ['sahih', /sahih/i],
  ['veryDaif', /very daif/i],
  ['daif', /^(?!.*very).*daif/i],
  ['shadh', /shadh/i],
  ['munkar', /munkar/i],
  ['malul', /malool/i],
  ['mawdu', /mawdu/i],
  ['batil', /batil/i],
  ['liGhayrihi', /lighairihi/i],
  ['mutawatir', /mutawatir/i],
  ['mursal', /mursal/i],
  ['mawquf', /mauquf|muquf/i],
  ['maqtu', /maqtu/i],
  ['chain', /isnaad|sanad/i],
  ['matn', /matn/i],
  ['agreedUpon', /agreed upon|bukhari.*muslim/i],
  ['inBukhari', /bukhari(?!.*muslim)/i],
  ['inMuslim', /^(?!.*bukhari).*muslim/i],
] as const;

type GradeTerm = (typeof TERM_PATTERNS)[number][0];

/** The translatable terms of a grader's free-text `grade`. A placeholder such as "-" has none. */
export function listGradeTerms(grade: string): GradeTerm[] {
  return TERM_PATTERNS.filter(([, pattern]) => pattern.test(grade)).map(([term]) => term);
}
