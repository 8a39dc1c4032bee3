import { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { hasVariable, privateKeySchema, textSchema } from '../../credentialVariables.ts';
import { parseVariables } from '../../parseVariables.ts';
import type { AppStoreVerifier, GooglePlayVerifier, StoreVerifiers } from './storeVerifier.ts';

function isCaCertificate(der: Buffer): boolean {
  try {
    return new X509Certificate(der).ca;
  } catch {
    return false;
  }
}

const certificatesSchema = textSchema
  .transform((text) => text.split(',').map((base64) => Buffer.from(base64, 'base64')))
  .refine(
    (certificates) => certificates.every(isCaCertificate),
    'Expected comma-separated CA certificates in base64',
  );

const appStoreSchema = z.object({
  APP_STORE_BUNDLE_ID: textSchema,
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: textSchema,
  APP_STORE_KEY_ID: textSchema,
  APP_STORE_PRIVATE_KEY: privateKeySchema,
  APP_STORE_ROOT_CERTIFICATES: certificatesSchema,
});

const googlePlaySchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: textSchema,
  GOOGLE_PLAY_CLIENT_EMAIL: z.email(),
  GOOGLE_PLAY_PRIVATE_KEY: privateKeySchema,
  GOOGLE_PLAY_NOTIFICATION_AUDIENCE: textSchema,
  GOOGLE_PLAY_NOTIFICATION_EMAIL: z.email(),
});

async function loadAppStoreVerifier(variables: NodeJS.ProcessEnv): Promise<AppStoreVerifier> {
  const settings = parseVariables(appStoreSchema, variables);
  const { createAppStoreVerifier } = await import('./appStore/appStoreVerifier.ts');
  return createAppStoreVerifier({
    bundleId: settings.APP_STORE_BUNDLE_ID,
    appId: settings.APP_STORE_APP_ID,
    issuerId: settings.APP_STORE_ISSUER_ID,
    keyId: settings.APP_STORE_KEY_ID,
    privateKey: settings.APP_STORE_PRIVATE_KEY,
    rootCertificates: settings.APP_STORE_ROOT_CERTIFICATES,
    isRevocationCheckEnabled: true,
    productionUrl: 'https://api.storekit.apple.com',
    sandboxUrl: 'https://api.storekit-sandbox.apple.com',
  });
}

async function loadGooglePlayVerifier(variables: NodeJS.ProcessEnv): Promise<GooglePlayVerifier> {
  const settings = parseVariables(googlePlaySchema, variables);
  const { JWT } = await import('google-auth-library');
  const { createGooglePlayVerifier } = await import('./googlePlay/googlePlayVerifier.ts');
  return createGooglePlayVerifier({
    packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
    authClient: new JWT({
      email: settings.GOOGLE_PLAY_CLIENT_EMAIL,
      key: settings.GOOGLE_PLAY_PRIVATE_KEY,
      scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    }),
    notificationAudience: settings.GOOGLE_PLAY_NOTIFICATION_AUDIENCE,
    notificationEmail: settings.GOOGLE_PLAY_NOTIFICATION_EMAIL,
    baseUrl: 'https://androidpublisher.googleapis.com',
  });
}

/**
 * Returns a verifier for each store that has a variable set, and throws when that store's other
 * variables are missing. The libraries are large, so only those of configured stores are imported.
 */
export async function createStoreVerifiers(variables: NodeJS.ProcessEnv): Promise<StoreVerifiers> {
  const verifiers: StoreVerifiers = {};
  if (hasVariable(variables, 'APP_STORE_')) {
    verifiers.app_store = await loadAppStoreVerifier(variables);
  }
  if (hasVariable(variables, 'GOOGLE_PLAY_')) {
    verifiers.google_play = await loadGooglePlayVerifier(variables);
  }
  return verifiers;
}
