import { findNamedIngredient } from '@companion/halal/find-named-ingredient';
import type { IngredientAssessment } from '@companion/halal/ingredient-assessment';
import type { Guide } from '@companion/knowledge-base/guides/guide-schema';
import { detectQuestionIntent } from '@companion/knowledge-base/search/question-intent';
import type { ListedEntry } from '@companion/knowledge-base/supplications/localized-supplication';
import { detectSelfHarm } from '@companion/moderation/self-harm';
import type { SubjectMatcher } from './subject-matcher';
import type { Message } from '../collections';

/**
 * 'answer' stands alone, 'fallback' stands alone unless a topic matches strongly, and 'offer' is
 * only shown beside the answer.
 */
type CardRole = 'answer' | 'fallback' | 'offer';

export type FeatureCard = { role: CardRole } & (
  | { kind: 'prayerTimes' | 'qibla' }
  | { kind: 'zakat' | 'inheritance' }
  | { kind: 'verse'; ref: string }
  | { kind: 'quoteCheck'; text: string }
  | { kind: 'supplication'; entry: ListedEntry }
  | { kind: 'guide'; selection: Guide['id' | 'group'] }
  | { kind: 'ingredient'; ingredient: IngredientAssessment }
);

/** A permitted word gets no card unless it is an additive: "Are dates haram?" may not be about food. */
function findIngredientCard(text: string): FeatureCard | undefined {
  const ingredient = findNamedIngredient(text);
  if (!ingredient) return undefined;
  const isCode = /\p{Nd}/u.test(text);
  if (ingredient.status !== 'halal' || (isCode && ingredient.additive)) {
    return { kind: 'ingredient', role: 'fallback', ingredient };
  }
  return ingredient.additive && { kind: 'ingredient', role: 'offer', ingredient };
}

/** A card is derived from its question whenever it is shown, so that its times stay current. */
export function findFeatureCard(
  { text, photo }: Pick<Message, 'text' | 'photo'>,
  matchSupplication: SubjectMatcher,
): FeatureCard | undefined {
  if (photo || detectSelfHarm(text)) return undefined;
  const intent = detectQuestionIntent(text);
  switch (intent?.kind) {
    case 'prayerStart':
      // This may ask for the rule, which a topic gives, as much as for today's time.
      return { kind: 'prayerTimes', role: 'fallback' };
    case 'prayerTimes':
    case 'qibla':
      return { kind: intent.kind, role: 'answer' };
    case 'verse':
      return { ...intent, role: 'answer' };
    case 'quoteCheck':
      return { kind: 'quoteCheck', role: 'offer', text };
    case 'supplication': {
      const match = matchSupplication(intent.subject);
      return (
        match && {
          kind: 'supplication',
          role: match.isExact ? 'answer' : 'offer',
          entry: match.entry,
        }
      );
    }
    case 'guide':
      if (intent.act === 'hajj') return undefined;
      return {
        kind: 'guide',
        role: 'fallback',
        selection: intent.act === 'prayer' ? 'daily' : intent.act,
      };
    case 'zakat':
    case 'inheritance':
      return { kind: intent.kind, role: 'offer' };
    case 'ingredient':
      return findIngredientCard(intent.subject);
    default:
      return undefined;
  }
}
