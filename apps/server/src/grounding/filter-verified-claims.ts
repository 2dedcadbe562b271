import type { FastifyBaseLogger } from 'fastify';
import {
  checkClaims,
  VerificationError,
  type CheckOptions,
  type GroundingDependencies,
} from './check-claims';
import type { Claim } from './claim';

/** For text that a result can do without. No claim passes when verification is unavailable. */
export async function filterVerifiedClaims(
  dependencies: GroundingDependencies,
  claims: Claim[],
  options: CheckOptions & { log: Pick<FastifyBaseLogger, 'warn'> },
): Promise<Claim[]> {
  try {
    const reasons = await checkClaims(dependencies, claims, options);
    return claims.filter((claim) => !reasons.has(claim));
  } catch (error) {
    if (!(error instanceof VerificationError)) throw error;
    options.log.warn({ err: error }, 'unverified claims were omitted');
    return [];
  }
}
