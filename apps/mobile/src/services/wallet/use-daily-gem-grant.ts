import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useWalletRepository } from './use-wallet';

/** An interval, unlike a timer set for midnight, also follows a change of clock or time zone. */
const DATE_CHECK_INTERVAL_MS = 30_000;

export function useDailyGemGrant(): void {
  const walletRepository = useWalletRepository();

  useEffect(() => {
    function grantDailyGems(): void {
      // The next check repeats a grant that failed.
      walletRepository.grantDailyGems().catch(console.warn);
    }

    grantDailyGems();
    const timer = setInterval(grantDailyGems, DATE_CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', grantDailyGems);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [walletRepository]);
}
