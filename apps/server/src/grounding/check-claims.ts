import type { QuotationVerifier } from '../corpus/quotations';
import type { Metrics } from '../metrics/metrics';
import type { ChatModel } from '../models/chat-model';
import type { Claim, GroundingContext } from './claim';
import { findExactFault } from './exact-checks';
import { createVerificationRequest } from './verification-request';

export interface GroundingDependencies {
  corpus: QuotationVerifier;
  models: { verification: ChatModel };
  metrics: Metrics;
}

export interface CheckOptions {
  context: GroundingContext;
  /** The claims of the same answer that have already passed. */
  precedingClaims?: Claim[];
  signal: AbortSignal;
}

/** The verification model failed or skipped a claim. */
export class VerificationError extends Error {}

async function verifyClaims(
  model: ChatModel,
  claims: Claim[],
  { context, precedingClaims = [], signal }: CheckOptions,
): Promise<[Claim, string][]> {
  if (claims.length === 0) return [];
  const request = createVerificationRequest(claims, precedingClaims, context);
  // The model client leaves a listener on each signal that it gets, and Node warns above ten.
  const requestSignal = AbortSignal.any([signal]);
  const { results } = await model.generateJson(request, requestSignal).catch((cause: unknown) => {
    signal.throwIfAborted();
    throw new VerificationError('verification request failed', { cause });
  });

  return claims.flatMap((claim, index) => {
    const claimResults = results.filter(({ id }) => id === index + 1);
    if (claimResults.length === 0)
      throw new VerificationError(`verification has no result for claim ${index + 1}`);
    const failure = claimResults.find(({ fault }) => fault !== 'none');
    return failure ? [[claim, `${failure.fault}: ${failure.reason}`]] : [];
  });
}

/**
 * Applies the exact checks, then has the verification model read the remaining claims in one
 * request. Resolves to the reason for each rejected claim, or rejects with a VerificationError.
 */
export async function checkClaims(
  { corpus, models, metrics }: GroundingDependencies,
  claims: Claim[],
  options: CheckOptions,
): Promise<Map<Claim, string>> {
  const exactFaults = new Map<Claim, string>();
  for (const claim of claims) {
    const fault = findExactFault(claim, options.context, corpus);
    if (fault) exactFaults.set(claim, fault);
  }
  metrics.rejectedSentences.inc({ check: 'exact' }, exactFaults.size);

  const remainingClaims = claims.filter((claim) => !exactFaults.has(claim));
  const verifiedFaults = await verifyClaims(models.verification, remainingClaims, options);
  metrics.rejectedSentences.inc({ check: 'verification' }, verifiedFaults.length);
  return new Map([...exactFaults, ...verifiedFaults]);
}
