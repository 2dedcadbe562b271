import { mapSchools } from '@companion/contracts/school';
import type { ChatRequest } from '@companion/contracts/chat';
import type { HadithEvidence } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import type { School, SchoolPreference } from '@companion/contracts/school';
import type { Candidates } from '../../../corpus';
import type { JsonRequest } from '../../../models/chat-model';
import { answerDraftSchema, type AnswerDraft } from '../answer-draft';
import { selectCandidates } from '../candidate-refs';
import { getAnswerInstructions, type AnswerStyle } from './answer-instructions';

interface SourceCandidate {
  id: string;
  text: string;
}

interface TopicCandidate {
  id: string;
  title: string;
  isCloseMatch: boolean;
  summary: string;
  /** The candidates that the topic cites. */
  sourceIds: string[];
  positions: Record<School, string>;
}

export interface AnswerInput extends Pick<ChatRequest, 'question' | 'history' | 'photoContext'> {
  quran: SourceCandidate[];
  hadith: (SourceCandidate & Pick<HadithEvidence, 'speaker' | 'isDisputed'>)[];
  topics: TopicCandidate[];
  answerLanguage: string;
  languageCode: Language;
  preferredSchool: SchoolPreference;
}

/** A few hadith run to several pages, which would crowd a small model's context. */
const MAX_CANDIDATE_LENGTH = 1500;

const MIN_CLOSE_MATCH_SCORE = 0.6;

const LANGUAGE_NAMES = new Intl.DisplayNames('en', { type: 'language' });

function toSourceCandidate(id: string, text: string): SourceCandidate {
  const isTooLong = text.length > MAX_CANDIDATE_LENGTH;
  return { id, text: isTooLong ? `${text.slice(0, MAX_CANDIDATE_LENGTH)}…` : text };
}

export function createAnswerRequest(
  request: ChatRequest,
  candidates: Candidates,
  style: AnswerStyle,
): JsonRequest<AnswerDraft> {
  const input: AnswerInput = {
    quran: candidates.quran.map(({ ref, text, arabicText }) =>
      toSourceCandidate(ref, text || arabicText),
    ),
    hadith: candidates.hadith.map(({ ref, text, speaker, isDisputed }) => ({
      ...toSourceCandidate(ref, text),
      speaker,
      isDisputed,
    })),
    topics: candidates.topics.map(({ topic, score, isStrongMatch }) => ({
      id: topic.id,
      title: topic.title,
      isCloseMatch: isStrongMatch || score >= MIN_CLOSE_MATCH_SCORE,
      summary: topic.summary,
      sourceIds: selectCandidates(
        [...candidates.quran, ...candidates.hadith],
        [...topic.quranRefs, ...topic.hadithRefs],
      ).map(({ ref }) => ref),
      positions: mapSchools((school) => topic.positions?.[school].text ?? ''),
    })),
    answerLanguage: LANGUAGE_NAMES.of(request.language) ?? request.language,
    languageCode: request.language,
    preferredSchool: request.school,
    history: request.history,
    photoContext: request.photoContext,
    question: request.question,
  };
  return {
    name: 'answer',
    instructions: getAnswerInstructions(style),
    input,
    schema: answerDraftSchema,
  };
}
