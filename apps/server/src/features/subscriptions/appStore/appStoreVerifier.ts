import {
  Environment,
  IntroductoryOfferEligibilitySignatureCreator,
  VerificationException,
  VerificationStatus,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import type { ErrorCode } from '@coached/api/errors';
import { PRODUCT_ID_BY_PLAN } from '@coached/domain/entitlement';
import { ApiError } from '../../../http/ApiError.ts';
import type { AppStoreVerifier } from '../storeVerifier.ts';
import { createAppStoreClients, type AppStoreSettings } from './appStoreClients.ts';
import { fetchAppStorePurchase } from './fetchAppStorePurchase.ts';

/** A purchase id is the original transaction id, with this prefix in the sandbox. */
const SANDBOX_PREFIX = 'sandbox:';

/** A sandbox notification has no app id, so the production verifier reports that first. */
function isEnvironmentMismatch(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    (error.status === VerificationStatus.INVALID_ENVIRONMENT ||
      error.status === VerificationStatus.INVALID_APP_IDENTIFIER)
  );
}

function toVerificationError(error: unknown, rejectionCode: ErrorCode): unknown {
  if (!(error instanceof VerificationException)) {
    return error;
  }
  const isRetryable = error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  return new ApiError(
    isRetryable ? 'unavailable' : rejectionCode,
    `App Store signature verification failed with status ${VerificationStatus[error.status]}`,
  );
}

/** Accepts sandbox purchases too, because App Review makes them against the production server. */
export function createAppStoreVerifier(settings: AppStoreSettings): AppStoreVerifier {
  const production = createAppStoreClients(settings, Environment.PRODUCTION);
  const sandbox = createAppStoreClients(settings, Environment.SANDBOX);
  const signatureCreator = new IntroductoryOfferEligibilitySignatureCreator(
    settings.privateKey,
    settings.keyId,
    settings.issuerId,
    settings.bundleId,
  );

  async function verifyInEitherEnvironment<Payload>(
    verify: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    try {
      return await verify(production.verifier);
    } catch (error) {
      if (isEnvironmentMismatch(error)) {
        return verify(sandbox.verifier);
      }
      throw error;
    }
  }

  async function getPurchaseId(signedTransaction: string): Promise<string> {
    const { environment, originalTransactionId } = await verifyInEitherEnvironment((verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    );
    if (originalTransactionId === undefined) {
      throw new ApiError('invalid_purchase', 'the transaction has no originalTransactionId');
    }
    return environment === Environment.SANDBOX
      ? `${SANDBOX_PREFIX}${originalTransactionId}`
      : originalTransactionId;
  }

  return {
    async identifyPurchase(purchaseToken) {
      try {
        return await getPurchaseId(purchaseToken);
      } catch (error) {
        throw toVerificationError(error, 'invalid_purchase');
      }
    },

    fetchPurchase: (purchaseId) =>
      purchaseId.startsWith(SANDBOX_PREFIX)
        ? fetchAppStorePurchase(sandbox, purchaseId.slice(SANDBOX_PREFIX.length))
        : fetchAppStorePurchase(production, purchaseId),

    async verifyNotification(signedPayload) {
      try {
        const { data } = await verifyInEitherEnvironment((verifier) =>
          verifier.verifyAndDecodeNotification(signedPayload),
        );
        return data?.signedTransactionInfo ? await getPurchaseId(data.signedTransactionInfo) : null;
      } catch (error) {
        throw toVerificationError(error, 'unauthorized');
      }
    },

    signTrialDenial: (plan, appTransactionId) =>
      signatureCreator.createSignature(PRODUCT_ID_BY_PLAN[plan], false, appTransactionId),
  };
}
