import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { fastify } from 'fastify';
import { OAuth2Client } from 'google-auth-library';
import { SignJWT } from 'jose';
import { afterAll, beforeEach } from 'vitest';
import { createGooglePlayVerifier } from '../src/features/subscriptions/googlePlay/googlePlayVerifier.ts';

const PACKAGE_NAME = 'com.example.coached';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const ACCESS_TOKEN = 'test-access-token';
const NOTIFICATION_AUDIENCE = 'test-audience';
const NOTIFICATION_EMAIL = 'pubsub@example.com';

/** Serves the Play Developer API and Google's signing keys on loopback, for the real verifier. */
export async function setUpLoopbackGooglePlay() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const subscriptionByToken = new Map();
  const state = { isAvailable: true };

  const createHandler =
    (respond) =>
    async ({ headers, params }, reply) => {
      if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
        return reply.status(401).send();
      }
      if (!state.isAvailable) {
        return reply.status(503).send();
      }
      const subscription = subscriptionByToken.get(params.token);
      return subscription ? respond(subscription) : reply.status(400).send();
    };

  const http = fastify();
  http.get('/certs', () => ({ 'test-key': publicKey.export({ type: 'spki', format: 'pem' }) }));
  http.get(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    createHandler((subscription) => subscription),
  );
  http.post(
    `${PURCHASES_PATH}/subscriptions/coached_monthly/tokens/:token(^[^:]+)::acknowledge`,
    createHandler((subscription) => {
      subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return {};
    }),
  );
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  beforeEach(() => void (state.isAvailable = true));
  afterAll(() => http.close());

  return {
    state,
    packageName: PACKAGE_NAME,
    verifier: createGooglePlayVerifier({
      packageName: PACKAGE_NAME,
      authClient: new OAuth2Client({
        credentials: { access_token: ACCESS_TOKEN },
        endpoints: {
          oauth2FederatedSignonPemCertsUrl: `${url}/certs`,
          oauth2FederatedSignonJwkCertsUrl: `${url}/unused`,
          oauth2TokenUrl: `${url}/unused`,
        },
      }),
      notificationAudience: NOTIFICATION_AUDIENCE,
      notificationEmail: NOTIFICATION_EMAIL,
      baseUrl: url,
    }),

    /** Returns the store's mutable record of a monthly subscription that renews on February 13. */
    addSubscription(fields) {
      const purchaseToken = randomUUID();
      const lineItem = {
        productId: 'coached_monthly',
        expiryTime: '2027-02-13T12:00:00Z',
        autoRenewingPlan: { autoRenewEnabled: true },
      };
      const subscription = {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        lineItems: [lineItem],
        ...fields,
      };
      subscriptionByToken.set(purchaseToken, subscription);
      return { purchaseToken, subscription, lineItem };
    },

    /** Returns the bearer token that Pub/Sub sends, with `claims` changed. */
    signIdToken: (claims = {}, signingKey = privateKey) =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        aud: NOTIFICATION_AUDIENCE,
        email: NOTIFICATION_EMAIL,
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: 'test-key' })
        .setIssuedAt()
        .setExpirationTime('1h')
        .sign(signingKey),
  };
}
