import { getBasmala } from '@companion/scripture/quran-text';
import { parseQuranRef } from '@companion/scripture/source-ref';
import { getSurah, SURAHS, type Surah } from '@companion/scripture/surahs';
import { listQuestions } from '../../../apps/mobile/src/features/play/millionaire/question-packs';
import {
  formatOption,
  type Question,
  type SurahFact,
} from '../../../apps/mobile/src/features/play/millionaire/question-schema';
import type { CheckContext, ContentCheck } from '../content-check';
import { verifyRefs } from '../verify-refs';
import { verifySearchTerms } from '../verify-search-terms';

type SurahAnswerGetter = (citedSurah: Surah) => string | number | undefined;

const SURAH_ANSWER_GETTERS: Record<SurahFact, SurahAnswerGetter> = {
  surahCount: () => SURAHS.length,
  verseCount: ({ verseCount }) => verseCount,
  surahNumber: ({ number }) => number,
  firstSurah: () => SURAHS.at(0)?.name,
  lastSurah: () => SURAHS.at(-1)?.name,
  longestSurah: () =>
    [...SURAHS].sort((left, right) => right.verseCount - left.verseCount)[0]?.name,
  surahWithoutBasmala: () => SURAHS.slice(1).find(({ number }) => !getBasmala(number))?.name,
};

function verifySurahAnswer({ id, ref, answer }: Question, getAnswer: SurahAnswerGetter): string[] {
  const range = parseQuranRef(ref);
  if (!range) return [`${id}: ref must cite the Qur'an, received ${ref}`];

  const expectedAnswer = String(getAnswer(getSurah(range.surahNumber)));
  const actualAnswer = formatOption(answer, 'en');
  return actualAnswer === expectedAnswer
    ? []
    : [`${id}: answer must be ${expectedAnswer}, received ${actualAnswer}`];
}

function verifyEvidence(context: CheckContext, question: Question): string[] {
  const { evidence } = question;
  if ('surahFact' in evidence)
    return verifySurahAnswer(question, SURAH_ANSWER_GETTERS[evidence.surahFact]);
  return [
    ...verifySearchTerms(context, question, evidence.searchTerms),
    ...(evidence.isAnswerSurah ? verifySurahAnswer(question, ({ name }) => name) : []),
  ];
}

export const verifyContent: ContentCheck = (context) => {
  const questions = listQuestions();
  const items = questions.map(({ id, ref }) => ({ id, refs: [ref] }));
  const { counts, failures } = verifyRefs(context, items, { hadithSummary: 'translated' });
  const evidenceFailures = questions.flatMap((question) => verifyEvidence(context, question));
  return { counts, failures: [...failures, ...evidenceFailures] };
};
