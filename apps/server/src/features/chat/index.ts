export { answerQuestion } from './answer-question';
export type { SpeechOutput } from './answer-job';
