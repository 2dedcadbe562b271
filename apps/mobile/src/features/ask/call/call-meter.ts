import { MAX_CALL_SECONDS } from '@companion/contracts/calls';
import {
  CALL_MINUTE_COST_GEMS,
  getPaidCallSeconds,
  type WalletRepository,
} from '../../../services/wallet';

const MINUTE_SECONDS = 60;
const WARNING_SECONDS = 60;

export interface CallTime {
  elapsedSeconds: number;
  freeSecondsRemaining: number;
  gems: number;
  /** Free time, the rest of the paid minute, and the minutes that the balance can still buy. */
  affordableSeconds: number;
}

export type TurnStatus = 'started' | 'answered' | 'failed';

/** Calls of its methods must not overlap. */
interface CallMeter {
  /** Resolves to undefined when the next minute cannot be paid for. */
  billElapsedTime(elapsedSeconds: number): Promise<CallTime | undefined>;
  recordTurnStatus(status: TurnStatus): Promise<void>;
}

export type CallWarning = 'no_gems' | 'time_limit';

async function readCallTime(
  walletRepository: WalletRepository,
  elapsedSeconds: number,
): Promise<CallTime> {
  const freeSecondsRemaining = await walletRepository.getFreeCallSecondsRemaining();
  const wallet = await walletRepository.getWallet();
  const purchasableSeconds = Math.floor(wallet.gems / CALL_MINUTE_COST_GEMS) * MINUTE_SECONDS;
  const affordableSeconds = freeSecondsRemaining + getPaidCallSeconds(wallet) + purchasableSeconds;
  return { elapsedSeconds, freeSecondsRemaining, gems: wallet.gems, affordableSeconds };
}

export async function canAffordCall(wallet: WalletRepository): Promise<boolean> {
  return (await readCallTime(wallet, 0)).affordableSeconds > 0;
}

/** Spends free seconds, then paid ones, and refunds a paid minute in which every turn failed. */
export function createCallMeter(wallet: WalletRepository): CallMeter {
  let billedSeconds = 0;
  let isInPaidTime = false;
  /** The paid minutes that ended without an answer since the current turn started. */
  let unansweredMinuteCount = 0;

  async function spendPaidSeconds(seconds: number): Promise<void> {
    const { paidCallMinute } = await wallet.getWallet();
    const endsUnanswered =
      paidCallMinute?.status === 'charged' && paidCallMinute.secondsRemaining <= seconds;
    if (isInPaidTime && endsUnanswered) unansweredMinuteCount += 1;
    await wallet.spendPaidCallSeconds(seconds);
  }

  return {
    async billElapsedTime(elapsedSeconds) {
      const newSeconds = Math.min(elapsedSeconds, MAX_CALL_SECONDS - 1) - billedSeconds;
      billedSeconds += newSeconds;
      const freeSeconds = await wallet.getFreeCallSecondsRemaining();
      const usedFreeSeconds = Math.min(newSeconds, freeSeconds);
      if (usedFreeSeconds > 0) await wallet.recordFreeCallSeconds(usedFreeSeconds);
      const isFreeTimeOver = usedFreeSeconds === freeSeconds;
      if (isFreeTimeOver) await spendPaidSeconds(newSeconds - usedFreeSeconds);
      isInPaidTime = isFreeTimeOver;

      const time = await readCallTime(wallet, elapsedSeconds);
      return time.affordableSeconds > 0 ? time : undefined;
    },
    async recordTurnStatus(status) {
      if (status === 'started') unansweredMinuteCount = 0;
      if (!isInPaidTime) return;
      if (status === 'answered') await wallet.recordAnsweredCallTurn();
      if (status === 'failed') await wallet.recordFailedCallTurn(unansweredMinuteCount);
    },
  };
}

/** Returns whichever limit ends the call first, during the last minute before it. */
export function getCallWarning(time: CallTime): CallWarning | undefined {
  const secondsUntilLimit = MAX_CALL_SECONDS - time.elapsedSeconds;
  if (Math.min(time.affordableSeconds, secondsUntilLimit) > WARNING_SECONDS) return undefined;
  return time.affordableSeconds < secondsUntilLimit ? 'no_gems' : 'time_limit';
}
