import { parseSourceRef } from '@companion/scripture/source-ref';
import { findHadithRefs, removeCompoundCitations } from './find-hadith-refs';
import { findVerseRefs } from './find-verse-refs';
import { normalizeRefText } from './normalize-ref-text';
import { createPhraseSource } from './phrase-pattern';
import referenceNames from './reference-names.json';
import { removeOtherNumbers } from './remove-other-numbers';

const PASSAGE_PATTERNS = Object.entries(referenceNames.passages).map(([ref, names]) => ({
  ref,
  pattern: new RegExp(createPhraseSource(names), 'u'),
}));

/** Finds references such as "2:255", "Ayat al-Kursi", "Surah Baqarah verse 255" and "Bukhari 1". */
export function findNamedRefs(question: string): string[] {
  const text = removeOtherNumbers(removeCompoundCitations(normalizeRefText(question)));
  const passages = PASSAGE_PATTERNS.filter(({ pattern }) => pattern.test(text));
  const refs = [
    ...passages.map(({ ref }) => ref),
    ...findVerseRefs(
      passages.reduce((remainingText, { pattern }) => remainingText.replace(pattern, ' '), text),
    ),
    ...findHadithRefs(text),
  ];
  return [...new Set(refs)].filter((ref) => parseSourceRef(ref));
}
