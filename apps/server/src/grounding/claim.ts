import type { ChatRequest } from '@companion/contracts/chat';
import type { School } from '@companion/contracts/school';

/** A piece of model output that must pass the checks before a user sees or hears it. */
export interface Claim {
  /** A topic or a recitation claims that the library's entry `sourceIds[0]` suits the question. */
  type: 'sentence' | 'explanation' | 'position' | 'topic' | 'recitation';
  /** Empty for a topic and a recitation. */
  text: string;
  sourceIds: string[];
  /** Set for a position. */
  school?: School;
}

/** A verse range, a hadith or a recitation, as the models read it. */
export interface SourceText {
  id: string;
  /** English. */
  text: string;
  arabicText: string;
  /** The published translation in the answer's language. */
  translation?: string;
  /** What qualifies the text: its speaker, its grading, its abrogation, its tafsir. */
  notes: string[];
  isRecitation?: boolean;
}

export interface TopicText {
  id: string;
  title: string;
  summary: string;
  /** Absent for belief and history. */
  positions?: Record<School, string>;
}

/** Everything on which the claims of one answer may rest. */
export interface GroundingContext {
  request: Pick<ChatRequest, 'question' | 'history' | 'language' | 'photoContext'>;
  sources: SourceText[];
  topics: TopicText[];
}

/** For text that answers no question and can cite nothing. */
export function createEmptyContext(language: ChatRequest['language']): GroundingContext {
  return { request: { question: '', history: [], language }, sources: [], topics: [] };
}
