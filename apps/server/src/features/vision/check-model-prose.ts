import type { ModelIngredient } from '@companion/contracts/vision';
import { createEmptyContext, type Claim } from '../../grounding/claim';
import { isSafeRefusal } from '../../grounding/exact-checks';
import { filterVerifiedClaims } from '../../grounding/filter-verified-claims';
import type { ModelRefusalError } from '../../models/model-refusal-error';
import type { VisionJob } from './vision-job';

// Only the model's own words are checked. A transcription or translation keeps what the photo says.

/** Empties each reason that fails verification. The ingredient keeps its status. */
export async function verifyReasons(
  ingredients: ModelIngredient[],
  job: VisionJob,
): Promise<ModelIngredient[]> {
  const { language, signal, log } = job;
  const formatClaim = ({ name, reason }: ModelIngredient): string => `${name}: ${reason}`;
  const verifiedClaims = await filterVerifiedClaims(
    job,
    ingredients
      .filter(({ reason }) => reason !== '')
      .map((ingredient) => ({ type: 'sentence', text: formatClaim(ingredient), sourceIds: [] })),
    { context: createEmptyContext(language), signal, log },
  );
  return ingredients.map((ingredient) =>
    verifiedClaims.some(({ text }) => text === formatClaim(ingredient))
      ? ingredient
      : { ...ingredient, reason: '' },
  );
}

/** Returns an empty text, for which the app has its own message, unless `text` may be shown. */
export async function checkRefusal(
  { text, source }: ModelRefusalError,
  job: VisionJob,
): Promise<string> {
  const { corpus, language, signal, log } = job;
  const context = createEmptyContext(language);
  if (source === 'provider') return isSafeRefusal(text, context, corpus) ? text : '';
  const claim: Claim = { type: 'sentence', text, sourceIds: [] };
  const [verifiedClaim] = await filterVerifiedClaims(job, [claim], { context, signal, log });
  return verifiedClaim?.text ?? '';
}
