import { createQuotationVerifier } from '../src/corpus/quotations';
import { createVerseMatcher } from '../src/corpus/verse-matching';
import { guardProse, joinPassages, type GuardContext } from '../src/features/chat/prose-guard';

export const SYNTHETIC_HADITH = {
  ref: 'bukhari:9001',
  englishText: 'Synthetic test row about a blue lantern. It has a second sentence.',
  arabicText: 'هذا نص تجريبي عن المصباح الأزرق',
  isAdmitted: true,
};

export const GUARD_CONTEXT: GuardContext = {
  verifier: createQuotationVerifier([SYNTHETIC_HADITH], createVerseMatcher()),
  candidateRefs: ['quran:2:183-185', 'quran:52:48', 'quran:68:48', 'bukhari:9001', 'muslim:9002b'],
  language: 'en',
};

/** Cites both kinds by default, so that only quotations and references are at stake. */
export function guardText(text: string, sourceIds = ['quran:52:48', 'bukhari:9001']): string {
  return joinPassages(guardProse([{ text, sourceIds }], GUARD_CONTEXT));
}
