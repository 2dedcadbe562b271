import { splitWords } from '@companion/text/split-words';
import followUpCues from '../../content/follow-up-cues.json';

/** In "is it allowed to", the pronoun refers to nothing earlier. */
const IMPERSONAL_IT_PATTERN = / it (?:is )?\S+ (?:to|for|that) /;

function padWords(text: string): string {
  return ` ${splitWords(text).join(' ')} `;
}

const OPENING_CUES = followUpCues.openings.map(padWords);
const REFERRING_CUES = followUpCues.backReferences.map(padWords);

/** True when `question` opens like "what about", or has a word such as "it" that may refer back. */
export function hasFollowUpCue(question: string): boolean {
  const words = padWords(question).replace(IMPERSONAL_IT_PATTERN, ' ');
  return (
    OPENING_CUES.some((cue) => words.startsWith(cue)) ||
    REFERRING_CUES.some((cue) => words.includes(cue))
  );
}
