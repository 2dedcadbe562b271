import { CALL_MINUTE_COST_GEMS, type Wallet } from './wallet';
import { chargeGems } from './wallet-transitions';

const MINUTE_SECONDS = 60;

export function getPaidCallSeconds(wallet: Wallet): number {
  return wallet.paidCallMinute?.secondsRemaining ?? 0;
}

/** Spends `seconds` and buys each next minute at its start. Leaves no second when it cannot. */
export function spendPaidCallSeconds(wallet: Wallet, seconds: number): Wallet {
  const minute = wallet.paidCallMinute;
  const unpaidSeconds = seconds - getPaidCallSeconds(wallet);
  const chargedWallet = unpaidSeconds >= 0 ? chargeGems(wallet, CALL_MINUTE_COST_GEMS) : undefined;
  if (chargedWallet) {
    const paidCallMinute = { secondsRemaining: MINUTE_SECONDS, status: 'charged' } as const;
    return spendPaidCallSeconds({ ...chargedWallet, paidCallMinute }, unpaidSeconds);
  }
  return {
    ...wallet,
    paidCallMinute: minute && { ...minute, secondsRemaining: Math.max(0, -unpaidSeconds) },
  };
}

/** Refunds the current minute unless it had an answer, and `earlierMinuteCount` minutes before it. */
export function recordFailedCallTurn(wallet: Wallet, earlierMinuteCount: number): Wallet {
  const minute = wallet.paidCallMinute;
  if (minute?.status !== 'charged') return wallet;
  return {
    ...wallet,
    gems: wallet.gems + (earlierMinuteCount + 1) * CALL_MINUTE_COST_GEMS,
    paidCallMinute: { ...minute, status: 'refunded' },
  };
}

/** Charges a refunded minute again. */
export function recordAnsweredCallTurn(wallet: Wallet): Wallet {
  const minute = wallet.paidCallMinute;
  if (!minute || minute.status === 'answered') return wallet;
  const chargedWallet =
    minute.status === 'refunded' ? chargeGems(wallet, CALL_MINUTE_COST_GEMS) : undefined;
  return { ...(chargedWallet ?? wallet), paidCallMinute: { ...minute, status: 'answered' } };
}
