import { z } from 'zod';
import type { JsonRequest } from '../models/chat-model';
import { getLanguageName } from '../models/language-name';
import { listCitedIds } from './citations';
import type { Claim, GroundingContext } from './claim';
import { VERIFICATION_INSTRUCTIONS } from './verification-instructions';

/** Enough to resolve what a follow-up question refers to. */
const RECENT_MESSAGE_COUNT = 4;

/** `reason` precedes `fault`, so that the model compares the texts before it decides. */
const verificationSchema = z.object({
  results: z.array(
    z.object({
      id: z.number(),
      reason: z.string(),
      fault: z.enum([
        'none',
        'unsupported',
        'contradicts_topic',
        'invented_supplication',
        'wrong_topic',
        'false',
        'wrong_language',
      ]),
    }),
  ),
});
export type Verification = z.infer<typeof verificationSchema>;

export interface VerificationInput
  extends Omit<GroundingContext['request'], 'language'>, Omit<GroundingContext, 'request'> {
  answerLanguage: string;
  precedingText: string;
  /** `id` counts from 1. */
  claims: (Claim & { id: number })[];
}

export function createVerificationRequest(
  claims: Claim[],
  precedingClaims: Claim[],
  context: GroundingContext,
): JsonRequest<Verification> {
  const { question, history, photoContext, language } = context.request;
  const citedIds = listCitedIds([...precedingClaims, ...claims], context);
  const input: VerificationInput = {
    history: history.slice(-RECENT_MESSAGE_COUNT),
    photoContext,
    question,
    answerLanguage: getLanguageName(language),
    topics: context.topics,
    sources: context.sources.filter(({ id }) => citedIds.includes(id)),
    precedingText: precedingClaims.map(({ text }) => text).join(' '),
    claims: claims.map(({ type, school, text, sourceIds }, index) => ({
      id: index + 1,
      type,
      school,
      text,
      sourceIds: listCitedIds([{ text, sourceIds }], context),
    })),
  };
  return {
    name: 'verification',
    instructions: VERIFICATION_INSTRUCTIONS,
    input,
    schema: verificationSchema,
  };
}
