import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { ApiError } from '../../http/api-error';
import type { PurchaseVerifier } from './purchase-verifier';

interface AppStoreOptions {
  rootCertificates: Buffer[];
  bundleId: string;
  appAppleId: number;
  /** Checks the certificates for revocation with Apple's OCSP responder. */
  enableOnlineChecks: boolean;
}

function hasStatus(error: unknown, status: VerificationStatus): boolean {
  return error instanceof VerificationException && error.status === status;
}

function toVerificationError(cause: unknown): ApiError {
  const isRetryable = hasStatus(cause, VerificationStatus.RETRYABLE_VERIFICATION_FAILURE);
  if (isRetryable || !(cause instanceof VerificationException)) {
    return new ApiError('store_unavailable', 'App Store verification is unavailable', { cause });
  }
  const message = `purchaseToken failed verification: ${VerificationStatus[cause.status]}`;
  return new ApiError('purchase_rejected', message, { cause });
}

export function createAppStoreVerifier(options: AppStoreOptions): PurchaseVerifier {
  const { rootCertificates, enableOnlineChecks, bundleId, appAppleId } = options;
  // Never add the Xcode or LocalTesting environment: the library skips their signature check.
  const createVerifier = (environment: Environment): SignedDataVerifier =>
    new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, appAppleId);
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(Environment.SANDBOX);

  /** App Review and TestFlight buy in the sandbox while they use the production server. */
  async function decodeTransaction(jws: string): Promise<JWSTransactionDecodedPayload> {
    try {
      return await productionVerifier.verifyAndDecodeTransaction(jws);
    } catch (error) {
      if (!hasStatus(error, VerificationStatus.INVALID_ENVIRONMENT)) throw error;
      return sandboxVerifier.verifyAndDecodeTransaction(jws);
    }
  }

  return {
    async verifyReceipt({ purchaseToken }) {
      const transaction = await decodeTransaction(purchaseToken).catch((error: unknown) => {
        throw toVerificationError(error);
      });
      const { transactionId, productId, quantity = 1, revocationDate } = transaction;
      if (!transactionId || !productId) {
        throw new ApiError('purchase_rejected', 'purchaseToken lacks transactionId or productId');
      }
      const state = revocationDate === undefined ? 'purchased' : 'revoked';
      const isSandbox = transaction.environment !== Environment.PRODUCTION;
      return { transactionId, productId, quantity, state, isSandbox };
    },
  };
}
