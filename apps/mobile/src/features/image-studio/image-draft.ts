import {
  MAX_IMAGE_PROMPT_LENGTH,
  type ImageRefusalReason,
  type ImageRequest,
} from '@companion/contracts/images';
import { findPromptViolation } from '@companion/moderation/image-prompt-rules';
import type { CalligraphyChoice } from './calligraphy-texts';
import { findNamedChoice, isOtherTextNamed } from './named-verses';

export interface ImageDraft extends ImageRequest {
  /** Used only by the calligraphy style. */
  choice: CalligraphyChoice;
}

export type DraftProblem =
  ImageRefusalReason | 'empty' | 'too_long' | 'other_verse' | 'verse_too_long';

/** Typing the name or number of a verse selects that verse. */
export function applyDraftChanges(draft: ImageDraft, changes: Partial<ImageDraft>): ImageDraft {
  const namedChoice = changes.prompt === undefined ? undefined : findNamedChoice(changes.prompt);
  return { ...draft, choice: namedChoice ?? draft.choice, ...changes };
}

export function findDraftProblem(
  { prompt, style, choice }: ImageDraft,
  isVerseTooLong: boolean,
): DraftProblem | undefined {
  if (prompt.length > MAX_IMAGE_PROMPT_LENGTH) return 'too_long';
  if (style !== 'calligraphy') return prompt === '' ? 'empty' : findPromptViolation(prompt);
  if (isVerseTooLong) return 'verse_too_long';
  return isOtherTextNamed(prompt, choice) ? 'other_verse' : findPromptViolation(prompt);
}
