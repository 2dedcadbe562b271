export { answerQuestion } from './answer-question';
export { containsArabicPassage, guardUncitedText } from './prose-guard';
