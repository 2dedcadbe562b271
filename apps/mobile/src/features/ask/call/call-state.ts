import type { ErrorBody } from '@companion/contracts/errors';
import type { Message } from '../conversation';
import type { CallTime } from './call-meter';

export type CallPhase = 'connecting' | 'listening' | 'thinking' | 'speaking';
type TurnFailure = 'no_words' | 'no_answer' | 'no_audio' | 'rate_limited';
export type Reply = Pick<Message, 'text' | 'sections' | 'needsSupport'>;

export interface Turn {
  question: string;
  /** The sentences whose playback has begun. */
  spokenSentences: string[];
  reply?: Reply;
}

export interface CallState {
  phase: CallPhase;
  isMuted: boolean;
  turns: Turn[];
  /** True once the utterance being answered has become the last of `turns`. */
  isTurnTranscribed: boolean;
  turnFailure?: TurnFailure;
  time?: CallTime;
  /** True once a message of this conversation has raised the support card. */
  needsSupport: boolean;
}

export type CallAction =
  | { type: 'call_started' }
  | { type: 'support_needed' }
  | { type: 'mute_changed'; isMuted: boolean }
  | { type: 'time_billed'; time: CallTime }
  | { type: 'listening_started' }
  | { type: 'turn_started' }
  | { type: 'question_received'; text: string }
  | { type: 'reply_received'; reply: Reply }
  | { type: 'sentence_started'; text: string }
  | { type: 'playback_failed' }
  | { type: 'turn_ended'; error?: ErrorBody };

export const INITIAL_CALL_STATE: CallState = {
  phase: 'connecting',
  isMuted: false,
  turns: [],
  isTurnTranscribed: false,
  needsSupport: false,
};

function updateLastTurn(turns: Turn[], getChanges: (turn: Turn) => Partial<Turn>): Turn[] {
  return turns.map((turn) => (turn === turns.at(-1) ? { ...turn, ...getChanges(turn) } : turn));
}

function classifyTurnFailure(state: CallState, error?: ErrorBody): TurnFailure | undefined {
  if (!error) return state.isTurnTranscribed ? state.turnFailure : 'no_words';
  if (state.isTurnTranscribed && state.turns.at(-1)?.reply) return 'no_audio';
  return error.code === 'rate_limited' ? 'rate_limited' : 'no_answer';
}

export function reduceCallState(state: CallState, action: CallAction): CallState {
  switch (action.type) {
    case 'call_started':
      return { ...INITIAL_CALL_STATE, turns: state.turns, needsSupport: state.needsSupport };
    case 'support_needed':
      return { ...state, needsSupport: true };
    case 'mute_changed':
      return { ...state, isMuted: action.isMuted };
    case 'time_billed':
      return { ...state, time: action.time };
    case 'listening_started':
      return { ...state, phase: 'listening' };
    case 'turn_started':
      return { ...state, phase: 'thinking', isTurnTranscribed: false, turnFailure: undefined };
    case 'question_received':
      return {
        ...state,
        turns: [...state.turns, { question: action.text, spokenSentences: [] }],
        isTurnTranscribed: true,
      };
    case 'reply_received':
      return { ...state, turns: updateLastTurn(state.turns, () => ({ reply: action.reply })) };
    case 'sentence_started':
      return {
        ...state,
        phase: 'speaking',
        turns: updateLastTurn(state.turns, ({ spokenSentences }) => ({
          spokenSentences: [...spokenSentences, action.text],
        })),
      };
    case 'playback_failed':
      return { ...state, turnFailure: state.turnFailure ?? 'no_audio' };
    case 'turn_ended':
      return { ...state, turnFailure: classifyTurnFailure(state, action.error) };
  }
}
