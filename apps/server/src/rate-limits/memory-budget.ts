import { ApiError } from '../http/api-error';

/** Ends a reservation. Calling it again has no effect. */
export type ReleaseFunction = () => void;

/** Admits requests by the memory that they will hold, within one process. */
export interface MemoryBudget {
  /** Throws a 503 ApiError beyond the capacity, or beyond NETWORK_SHARE of it for one `networkKey`. */
  reserveBytes(byteCount: number, networkKey?: string): ReleaseFunction;
}

interface Reservation {
  byteCount: number;
  networkKey: string | undefined;
}

/** A policy: one network's slow uploads must leave memory for other networks. */
const NETWORK_SHARE = 0.5;
const RETRY_AFTER_SECONDS = 5;

function sumBytes(reservations: Reservation[]): number {
  return reservations.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

export function createMemoryBudget(capacityBytes: number): MemoryBudget {
  const reservations = new Set<Reservation>();

  function hasCapacity(reservation: Reservation): boolean {
    const allReservations = [...reservations, reservation];
    const networkReservations = allReservations.filter(
      ({ networkKey }) => networkKey !== undefined && networkKey === reservation.networkKey,
    );
    return (
      sumBytes(allReservations) <= capacityBytes &&
      sumBytes(networkReservations) <= capacityBytes * NETWORK_SHARE
    );
  }

  return {
    reserveBytes(byteCount, networkKey) {
      const reservation = { byteCount, networkKey };
      if (!hasCapacity(reservation)) {
        throw new ApiError('rate_limited', 'open requests would exceed MEDIA_MEMORY_MB', {
          statusCode: 503,
          retryAfterSeconds: RETRY_AFTER_SECONDS,
        });
      }
      reservations.add(reservation);
      return () => reservations.delete(reservation);
    },
  };
}
