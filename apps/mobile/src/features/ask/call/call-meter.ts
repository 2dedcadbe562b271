import { MAX_CALL_SECONDS } from '@companion/contracts/calls';
import { CALL_MINUTE_COST_GEMS, type WalletRepository } from '../../../services/wallet';

const MINUTE_SECONDS = 60;
const WARNING_SECONDS = 60;

export interface CallTime {
  elapsedSeconds: number;
  freeSecondsRemaining: number;
  gems: number;
  /** Free time, the rest of the paid minute, and the minutes that the balance can still buy. */
  affordableSeconds: number;
}

interface CallMeter {
  /** Resolves to undefined when the next minute cannot be paid for. Calls must not overlap. */
  billElapsedTime(elapsedSeconds: number): Promise<CallTime | undefined>;
}

export type CallWarning = 'no_gems' | 'time_limit';

export async function canAffordCall(wallet: WalletRepository): Promise<boolean> {
  const { gems } = await wallet.getWallet();
  return gems >= CALL_MINUTE_COST_GEMS || (await wallet.getFreeCallSecondsRemaining()) > 0;
}

/** Records free seconds as they pass, and charges for each further minute at its start. */
export function createCallMeter(wallet: WalletRepository): CallMeter {
  let billedSeconds = 0;

  return {
    async billElapsedTime(elapsedSeconds) {
      let freeSecondsRemaining = await wallet.getFreeCallSecondsRemaining();
      const usedFreeSeconds = Math.min(elapsedSeconds - billedSeconds, freeSecondsRemaining);
      if (usedFreeSeconds > 0) {
        await wallet.recordFreeCallSeconds(usedFreeSeconds);
        billedSeconds += usedFreeSeconds;
        freeSecondsRemaining -= usedFreeSeconds;
      }

      const lastBillableSecond = Math.min(elapsedSeconds, MAX_CALL_SECONDS - 1);
      while (freeSecondsRemaining === 0 && billedSeconds <= lastBillableSecond) {
        if (!(await wallet.chargeGems(CALL_MINUTE_COST_GEMS))) return undefined;
        billedSeconds += MINUTE_SECONDS;
      }

      const { gems } = await wallet.getWallet();
      const prepaidSeconds = billedSeconds - elapsedSeconds;
      const purchasableSeconds = Math.floor(gems / CALL_MINUTE_COST_GEMS) * MINUTE_SECONDS;
      const affordableSeconds = freeSecondsRemaining + prepaidSeconds + purchasableSeconds;
      return { elapsedSeconds, freeSecondsRemaining, gems, affordableSeconds };
    },
  };
}

/** Returns whichever limit ends the call first, during the last minute before it. */
export function getCallWarning(time: CallTime): CallWarning | undefined {
  const secondsUntilLimit = MAX_CALL_SECONDS - time.elapsedSeconds;
  if (Math.min(time.affordableSeconds, secondsUntilLimit) > WARNING_SECONDS) return undefined;
  return time.affordableSeconds < secondsUntilLimit ? 'no_gems' : 'time_limit';
}
