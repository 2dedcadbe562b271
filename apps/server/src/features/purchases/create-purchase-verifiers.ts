import { existsSync, readFileSync } from 'node:fs';
import type { StoreName } from '@companion/contracts/purchases';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { parseVariables, type Environment } from '../../environment';
import { ApiError } from '../../http/api-error';
import { createAppStoreVerifier } from './app-store-verifier';
import { createGooglePlayVerifier } from './google-play-verifier';
import type { PurchaseVerifier } from './purchase-verifier';

export type PurchaseVerifiers = Record<StoreName, PurchaseVerifier>;

const ANDROID_PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const filePathSchema = z.string().trim().refine(existsSync, 'must name an existing file');

const appStoreVariablesSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ROOT_CERTIFICATES: z
    .string()
    .transform((paths) => paths.split(','))
    .pipe(z.array(filePathSchema)),
});

const googlePlayVariablesSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_KEY_FILE: filePathSchema,
});

function configureAppStoreVerifier(environment: Environment): PurchaseVerifier {
  const variables = parseVariables(appStoreVariablesSchema, environment);
  return createAppStoreVerifier({
    rootCertificates: variables.APP_STORE_ROOT_CERTIFICATES.map((path) => readFileSync(path)),
    bundleId: variables.APP_STORE_BUNDLE_ID,
    appAppleId: variables.APP_STORE_APP_ID,
    enableOnlineChecks: true,
  });
}

function configureGooglePlayVerifier(environment: Environment): PurchaseVerifier {
  const variables = parseVariables(googlePlayVariablesSchema, environment);
  const credentials = new auth.GoogleAuth({
    keyFile: variables.GOOGLE_PLAY_KEY_FILE,
    scopes: [ANDROID_PUBLISHER_SCOPE],
  });
  const client = androidpublisher({ version: 'v3', auth: credentials });
  return createGooglePlayVerifier(client, variables.GOOGLE_PLAY_PACKAGE_NAME);
}

/**
 * A store with some of its variables stops the start-up. A store with none reports an outage, so
 * that its purchases stay unfinished and are credited once it is configured.
 */
export function createPurchaseVerifiers(environment: Environment): PurchaseVerifiers {
  function selectVerifier(
    prefix: string,
    configureVerifier: (environment: Environment) => PurchaseVerifier,
  ): PurchaseVerifier {
    const variables = Object.entries(environment);
    if (variables.some(([name, value]) => name.startsWith(prefix) && value)) {
      return configureVerifier(environment);
    }
    const message = `the server's ${prefix}* variables are unset`;
    return { verifyReceipt: () => Promise.reject(new ApiError('store_unavailable', message)) };
  }

  return {
    app_store: selectVerifier('APP_STORE_', configureAppStoreVerifier),
    google_play: selectVerifier('GOOGLE_PLAY_', configureGooglePlayVerifier),
  };
}
