import type { ChatRequest } from '@companion/contracts/chat';
import type { Language } from '@companion/contracts/language';
import type { SchoolPreference } from '@companion/contracts/school';
import type { Claim, SourceText, TopicText } from '../../../grounding/claim';
import type { JsonRequest } from '../../../models/chat-model';
import { getLanguageName } from '../../../models/language-name';
import { answerDraftSchema, type AnswerDraft } from '../answer-draft';
import type { AnswerJob } from '../answer-job';
import { needsExplanation } from '../describe-candidates';
import { RECITATION_TITLES } from '../recitations';
import { getAnswerInstructions } from './answer-instructions';
import { selectExcerpt } from './select-excerpt';

type SourceCandidate = Omit<SourceText, 'arabicText'>;

export interface Redraft {
  shownText: string;
  rejectedClaim: Claim;
  reason: string;
}

export interface AnswerInput extends Pick<ChatRequest, 'question' | 'history' | 'photoContext'> {
  /** Titles by ID. */
  recitations: Record<string, string>;
  quran: SourceCandidate[];
  hadith: (SourceCandidate & { needsExplanation: boolean })[];
  topics: TopicText[];
  answerLanguage: string;
  languageCode: Language;
  preferredSchool: SchoolPreference;
  isCrisis: boolean;
  redraft?: Redraft;
}

export function createAnswerRequest(
  { request, plan, candidates, context, speech }: AnswerJob,
  redraft?: Redraft,
): JsonRequest<AnswerDraft> {
  const query = [request.question, ...plan.queries].join(' ');
  const filterSources = (ref: string): SourceText[] =>
    context.sources.filter(({ id }) => id === ref);
  const input: AnswerInput = {
    // First, because providers cache the part of a prompt that requests share.
    recitations: RECITATION_TITLES,
    quran: candidates.quran
      .flatMap(({ ref }) => filterSources(ref))
      .map(({ id, text, translation, notes }) => ({ id, text, translation, notes })),
    hadith: candidates.hadith.flatMap((evidence) =>
      filterSources(evidence.ref).map(({ id, text, notes }) => ({
        id,
        text: selectExcerpt(text, query),
        notes,
        needsExplanation: needsExplanation(evidence, request.language),
      })),
    ),
    topics: context.topics,
    answerLanguage: getLanguageName(request.language),
    languageCode: request.language,
    preferredSchool: request.school,
    isCrisis: plan.isCrisis,
    history: request.history,
    photoContext: request.photoContext,
    question: request.question,
    redraft,
  };
  return {
    name: 'answer',
    instructions: getAnswerInstructions(speech !== undefined),
    input,
    schema: answerDraftSchema,
  };
}
