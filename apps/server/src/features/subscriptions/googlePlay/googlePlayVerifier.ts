import { PRODUCT_ID_BY_PLAN } from '@coached/domain/entitlement';
import { androidpublisher } from '@googleapis/androidpublisher';
import { gaxios, type OAuth2Client } from 'google-auth-library';
import { z } from 'zod';
import { ApiError } from '../../../http/ApiError.ts';
import {
  STORE_TIMEOUT_MS,
  type GooglePlayVerifier,
  type VerifiedPurchase,
} from '../storeVerifier.ts';
import { toStoreError } from '../toStoreError.ts';
import { toVerifiedPurchase } from './toVerifiedPurchase.ts';

type GooglePlaySettings = {
  packageName: string;
  authClient: OAuth2Client;
  /** The audience of the Pub/Sub push subscription. */
  notificationAudience: string;
  /** The service account that the Pub/Sub push subscription authenticates as. */
  notificationEmail: string;
  baseUrl: string;
};

/** Printable ASCII that fits in a URL and in an index entry, and is not a dot segment. */
const PURCHASE_TOKEN_PATTERN = /^(?!\.+$)[!-~]{1,2000}$/;

const purchaseEventSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
});

/** Returns null for any other message that is published to the topic. */
function parseNotification(messageData: string): z.infer<typeof notificationSchema> | null {
  try {
    return notificationSchema.parse(JSON.parse(Buffer.from(messageData, 'base64').toString()));
  } catch {
    return null;
  }
}

function throwStoreError(error: unknown): never {
  const httpStatus = error instanceof gaxios.GaxiosError ? error.status : undefined;
  throw toStoreError('google_play', httpStatus ?? null);
}

/** A purchase id is the purchase token. */
export function createGooglePlayVerifier(settings: GooglePlaySettings): GooglePlayVerifier {
  const { packageName, authClient } = settings;
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: authClient,
    rootUrl: settings.baseUrl,
    timeout: STORE_TIMEOUT_MS,
    // The phone, Pub/Sub and the job queue each retry.
    retry: false,
  });

  async function fetchPurchase(token: string): Promise<VerifiedPurchase | null> {
    const { data } = await purchases.subscriptionsv2
      .get({ packageName, token })
      .catch(throwStoreError);
    return toVerifiedPurchase(data);
  }

  /** Any Google account can get an ID token for any audience, so the email must match too. */
  async function isPubSubToken(idToken: string): Promise<boolean> {
    const ticket = await authClient
      .verifyIdToken({ idToken, audience: settings.notificationAudience })
      .catch(() => null);
    const claims = ticket?.getPayload();
    return claims?.email_verified === true && claims.email === settings.notificationEmail;
  }

  return {
    fetchPurchase,

    identifyPurchase: (purchaseToken) =>
      PURCHASE_TOKEN_PATTERN.test(purchaseToken)
        ? Promise.resolve(purchaseToken)
        : Promise.reject(new ApiError('invalid_purchase', 'purchaseToken is malformed')),

    async verifyNotification(messageData, idToken) {
      if (!(await isPubSubToken(idToken))) {
        throw new ApiError('unauthorized', 'the bearer token is not from the push subscription');
      }
      const notification = parseNotification(messageData);
      if (notification?.packageName !== packageName) {
        return null;
      }
      const event =
        notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
      return event?.purchaseToken ?? null;
    },

    async acknowledgePurchase(token) {
      const purchase = await fetchPurchase(token);
      if (purchase?.needsAcknowledgement) {
        const subscriptionId = PRODUCT_ID_BY_PLAN[purchase.plan];
        await purchases.subscriptions
          .acknowledge({ packageName, subscriptionId, token, requestBody: {} })
          .catch(throwStoreError);
      }
    },
  };
}
