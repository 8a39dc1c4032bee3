import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { STORE_TIMEOUT_MS } from '../storeVerifier.ts';

export type AppStoreSettings = {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificates: Buffer[];
  /** Asks the OCSP responder that each certificate names. */
  isRevocationCheckEnabled: boolean;
  productionUrl: string;
  sandboxUrl: string;
};

export type AppStoreClients = { api: AppStoreServerAPIClient; verifier: SignedDataVerifier };

type LibraryResponse = Awaited<ReturnType<AppStoreServerAPIClient['makeFetchRequest']>>;

/** `environment` excludes Xcode and LocalTesting, for which the library verifies no signature. */
export function createAppStoreClients(
  settings: AppStoreSettings,
  environment: Environment.PRODUCTION | Environment.SANDBOX,
): AppStoreClients {
  const { bundleId, appId, issuerId, keyId, privateKey } = settings;
  const baseUrl =
    environment === Environment.PRODUCTION ? settings.productionUrl : settings.sandboxUrl;

  /** The library has no option for the base address or for a timeout. */
  class ConfiguredApiClient extends AppStoreServerAPIClient {
    protected override async makeFetchRequest(
      path: string,
      query: URLSearchParams,
      method: string,
      body: string | Buffer | undefined,
      headers: Record<string, string>,
    ): Promise<LibraryResponse> {
      const url = `${baseUrl}${path}?${query.toString()}`;
      const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
      // The library declares node-fetch's Response, but reads only `ok`, `status` and `json()`.
      return (await fetch(url, { method, body, headers, signal })) as unknown as LibraryResponse;
    }
  }

  return {
    api: new ConfiguredApiClient(privateKey, keyId, issuerId, bundleId, environment),
    verifier: new SignedDataVerifier(
      settings.rootCertificates,
      settings.isRevocationCheckEnabled,
      environment,
      bundleId,
      appId,
    ),
  };
}
