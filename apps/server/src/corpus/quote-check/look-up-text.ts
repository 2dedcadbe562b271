import { matchHadith } from './match-hadith';
import { matchQuran, type QuoteSources } from './match-quran';
import { matchSaying } from './match-saying';
import { isVerseMatch, rankMatches } from './rank-matches';
import { listScriptLanguages, type SourceMatch } from './source-match';
import { isCheckable, MIN_WORD_COUNT } from './split-message';
import { listRequiredWords } from './words';

export interface Lookup {
  text: string;
  /** Best first. */
  matches: SourceMatch[];
  topicId?: string;
}

/** An estimate: a translation spends about two words on each Arabic one, most of them common. */
const MIN_SHARED_TRANSLATED_WORD_COUNT = 5;

function isCloseEnough({ isExact, sharedWordCount, comparison }: SourceMatch): boolean {
  const minCount = comparison.language === 'ar' ? MIN_WORD_COUNT : MIN_SHARED_TRANSLATED_WORD_COUNT;
  return isExact || sharedWordCount >= minCount;
}

/** A verse can have one word and a hadith two. Such a text matches exactly or not at all. */
async function matchShortArabic(sources: QuoteSources, text: string): Promise<SourceMatch[]> {
  const verseMatches = await matchQuran(sources, text, 'ar');
  const hadithMatches =
    listRequiredWords(text).length > 1 ? await matchHadith(sources.database, text, 'ar') : [];
  return rankMatches([...verseMatches, ...hadithMatches], []).filter(({ isExact }) => isExact);
}

export async function lookUpText(
  sources: QuoteSources,
  text: string,
  citedRefs: string[],
): Promise<Lookup> {
  const languages = listScriptLanguages(text);
  if (!isCheckable(text)) {
    return { text, matches: languages.includes('ar') ? await matchShortArabic(sources, text) : [] };
  }

  const matches: SourceMatch[] = [];
  for (const language of languages) {
    matches.push(...(await matchQuran(sources, text, language)));
    if (matches.some((match) => match.isExact && isVerseMatch(match))) break;
    matches.push(...(await matchHadith(sources.database, text, language)));
    if (matches.some(isCloseEnough)) break;
  }
  const saying = await matchSaying(text);
  // A known saying is not a misquotation of a hadith that it resembles less.
  const closeMatches = matches
    .filter(isCloseEnough)
    .filter(({ isExact, similarity }) => isExact || similarity >= (saying?.similarity ?? 0));
  const isAdmitted = closeMatches.some(({ unadmittedGrades }) => !unadmittedGrades);
  return {
    text,
    matches: rankMatches(closeMatches, citedRefs),
    topicId: isAdmitted ? undefined : saying?.topicId,
  };
}
