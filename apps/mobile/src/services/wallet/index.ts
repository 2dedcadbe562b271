export { GemBalance } from './gem-balance';
export { GemIcon } from './gem-icon';
export { getPaidCallSeconds } from './paid-call-minute';
export { useDailyGemGrant } from './use-daily-gem-grant';
export { useWallet, useWalletRepository } from './use-wallet';
export {
  CALL_MINUTE_COST_GEMS,
  DAILY_GRANT_GEMS,
  FREE_CALL_SECONDS_PER_DAY,
  IMAGE_COST_GEMS,
} from './wallet';
export { createWalletRepository, type WalletRepository } from './wallet-repository';
export { findPurchase, findPurchaseClaim } from './wallet-transitions';
