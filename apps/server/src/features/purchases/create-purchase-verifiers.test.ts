import { describe, expect, it } from 'vitest';
import { createPurchaseVerifiers } from './create-purchase-verifiers';

describe('createPurchaseVerifiers', () => {
  it.each(['app_store', 'google_play'] as const)(
    'reports an unconfigured %s as retryable',
    async (store) => {
      const verifier = createPurchaseVerifiers({})[store];

      const verification = verifier.verifyReceipt({ productId: 'gems_50', purchaseToken: 'token' });

      await expect(verification).rejects.toMatchObject({ code: 'store_unavailable' });
    },
  );

  it('names the missing variable of a partly configured store', () => {
    expect(() => createPurchaseVerifiers({ APP_STORE_BUNDLE_ID: 'test.companion' })).toThrow(
      'APP_STORE_ROOT_CERTIFICATES is required',
    );
  });

  it('names the variable of a key file that does not exist', () => {
    const environment = {
      GOOGLE_PLAY_PACKAGE_NAME: 'test.companion',
      GOOGLE_PLAY_KEY_FILE: 'missing.json',
    };

    expect(() => createPurchaseVerifiers(environment)).toThrow('GOOGLE_PLAY_KEY_FILE is invalid');
  });
});
