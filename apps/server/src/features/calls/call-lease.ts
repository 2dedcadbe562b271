import { MAX_CALL_SECONDS } from '@companion/contracts/calls';
import type { ServerContext } from '../../server-context';

const LEASE_DURATION_MS = (MAX_CALL_SECONDS + 60) * 1000;

export interface CallLease {
  /** False once the install has started a newer call on any replica. Never rejects. */
  isCurrent(): Promise<boolean>;
}

/**
 * Limits an install to one call. The newest call takes the lease, because after a dropped
 * connection the server cannot yet know that the previous call is over.
 */
export async function acquireCallLease(
  { database, computeKeyedHash }: ServerContext,
  installId: string,
): Promise<CallLease> {
  const key = `call_lease:${computeKeyedHash(`call_lease:${installId}`)}`;
  const expire = Date.now() + LEASE_DURATION_MS;
  const { points: callNumber } = await database
    .insertInto('rate_limits')
    .values({ key, points: 1, expire })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet((builder) => ({ points: builder('rate_limits.points', '+', 1), expire })),
    )
    .returning('points')
    .executeTakeFirstOrThrow();

  return {
    async isCurrent() {
      try {
        const counter = await database
          .selectFrom('rate_limits')
          .select('points')
          .where('key', '=', key)
          .executeTakeFirst();
        return counter?.points === callNumber;
      } catch {
        // A database outage must not end open calls, and no newer call can start during one.
        return true;
      }
    },
  };
}
