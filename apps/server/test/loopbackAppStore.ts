import { generateKeyPairSync } from 'node:crypto';
import { fastify } from 'fastify';
import { jwtVerify } from 'jose';
import { afterAll, beforeEach } from 'vitest';
import { createAppStoreVerifier } from '../src/features/subscriptions/appStore/appStoreVerifier.ts';
import { createAppStoreSigner } from './appStoreSigner.ts';

const BUNDLE_ID = 'com.example.coached';
const APP_ID = 1234;

/** Serves the App Store Server API's status endpoint on loopback, for the real verifier. */
export async function setUpLoopbackAppStore() {
  const { rootCertificate, signPayload } = await createAppStoreSigner();
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptionById = new Map();
  const state = { isAvailable: true };

  const http = fastify();
  http.get('/:environment/inApps/v1/subscriptions/:id', async ({ headers, params }, reply) => {
    await jwtVerify(headers.authorization.replace('Bearer ', ''), publicKey, {
      issuer: 'test-issuer',
      audience: 'appstoreconnect-v1',
    });
    if (!state.isAvailable) {
      return reply.status(500).send({ errorCode: 5000001 });
    }
    const { status, transaction, renewal } = subscriptionById.get(params.id) ?? {};
    if (transaction?.environment !== params.environment) {
      return reply.status(404).send({ errorCode: 4040010 });
    }
    const statusItem = {
      originalTransactionId: params.id,
      status,
      signedTransactionInfo: await signPayload(transaction),
      signedRenewalInfo: await signPayload(renewal),
    };
    return { data: [{ lastTransactions: [statusItem] }] };
  });
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  beforeEach(() => void (state.isAvailable = true));
  afterAll(() => http.close());

  return {
    state,
    signPayload,
    apiPublicKey: publicKey,
    verifier: createAppStoreVerifier({
      bundleId: BUNDLE_ID,
      appId: APP_ID,
      issuerId: 'test-issuer',
      keyId: 'test-key',
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      rootCertificates: [rootCertificate],
      isRevocationCheckEnabled: false,
      productionUrl: `${url}/Production`,
      sandboxUrl: `${url}/Sandbox`,
    }),

    /** Returns the store's mutable record of a monthly subscription that renews on February 13. */
    addSubscription(transactionFields) {
      const transaction = {
        originalTransactionId: String(1000 + subscriptionById.size),
        bundleId: BUNDLE_ID,
        environment: 'Production',
        productId: 'coached_monthly',
        expiresDate: Date.parse('2027-02-13T12:00:00Z'),
        ...transactionFields,
      };
      const renewal = { environment: transaction.environment, autoRenewStatus: 1 };
      const subscription = { status: 1, transaction, renewal };
      subscriptionById.set(transaction.originalTransactionId, subscription);
      return subscription;
    },

    async buildNotification({ transaction }) {
      const { environment } = transaction;
      const data = {
        environment,
        bundleId: BUNDLE_ID,
        appAppleId: environment === 'Production' ? APP_ID : undefined,
        signedTransactionInfo: await signPayload(transaction),
      };
      return { version: '2.0', data };
    },
  };
}
