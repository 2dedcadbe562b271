import { ORNAMENT_COLORS, type PromptReview } from '../../src/features/images/review-prompt';

/** Allows every prompt that passed the rules and picks the colours that it names in English. */
export function createImagePromptReview({ prompt }: { prompt: string }): PromptReview {
  const colors = ORNAMENT_COLORS.filter((color) => prompt.toLowerCase().includes(color));
  return { verdict: 'allowed', colors, pattern: 'interlaced stars' };
}
