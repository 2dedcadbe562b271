import type { ReactNode } from 'react';
import { useGenerationRecovery } from '../features/image-studio';
import { PurchaseProvider } from '../features/settings/store';
import { useDailyGemGrant } from '../services/wallet';

/** Keeps the balance correct on every screen: daily grants, interrupted holds and purchases. */
export function GemLifecycle({ children }: { children: ReactNode }): ReactNode {
  useDailyGemGrant();
  useGenerationRecovery();
  return <PurchaseProvider>{children}</PurchaseProvider>;
}
