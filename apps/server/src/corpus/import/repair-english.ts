/** Scanning errors of "(may peace be upon him)", such as "way peace" and "upod hin". */
const GARBLED_BLESSING_PATTERN =
  /\( ?(?:[mwn]a[yv]|my|rtiay)[ ,.]+(?:be )?(?:pea[cs]e|ace)(?![^()]*(?:her|them|you))[^()]{0,16}\)/gi;
/**
 * A printed edition's grade. It has no grader, and sometimes contradicts all the named ones.
 * Within a sentence, "(Hasan)" is a person.
 */
const INLINE_GRADE_PATTERN =
  / ?\((Sahih|Hasan|Da.?if|Maudu.?)(?: (?:Mawquf|Maqtu.?|Sahih))? ?\)(?![,:;]| [a-z])/g;
/** These point into a numbering by volume that the corpus does not have. */
const SEE_HADITH_PATTERN = / ?[([](?:please )?see (?:hadith|ahadith|h\.)[^()[\]]*[)\]]/gi;
/** Requiring two lower-case letters before a full stop keeps "i.e" and "S.A.W" whole. */
const MISSING_SPACE_PATTERN = /([a-z)]{2}[.?!](?=[A-Z])|[,;:](?=[A-Za-z`“‘(]))/g;
/** The corpus writes `said:"I` and `said:" I`. */
const OPENING_QUOTE_PATTERN = /:(["']) ?/g;
const UNCLOSED_QUOTE_PATTERN = /(?:^|\s)"[^\s"][^"]*$/;

/** The corpus cut the last full stop and quotation mark from most rows. */
function closeQuotation(text: string): string {
  const fullStop = /\p{L}$/u.test(text) ? '.' : '';
  if (UNCLOSED_QUOTE_PATTERN.test(text)) return `${text}${fullStop}"`;
  if (text.lastIndexOf('“') > text.lastIndexOf('”')) return `${text}${fullStop}”`;
  return text;
}

/** Repairs typography and removes editorial residue. It changes no word of the report. */
export function repairEnglish(text: string): string {
  return closeQuotation(
    text
      .replace(GARBLED_BLESSING_PATTERN, '(may peace be upon him)')
      .replace(INLINE_GRADE_PATTERN, '')
      .replace(SEE_HADITH_PATTERN, '')
      .replace(OPENING_QUOTE_PATTERN, ': $1')
      .replace(MISSING_SPACE_PATTERN, '$1 ')
      .trim(),
  );
}

/** The first grade that `repairEnglish` removes from `text`. */
export function findInlineGrade(text: string): string | undefined {
  return [...text.matchAll(INLINE_GRADE_PATTERN)][0]?.[1];
}
