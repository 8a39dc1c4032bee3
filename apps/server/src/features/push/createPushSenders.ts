import { z } from 'zod';
import { hasVariable, privateKeySchema, textSchema } from '../../credentialVariables.ts';
import type { Logger } from '../../logger.ts';
import { parseVariables } from '../../parseVariables.ts';
import type { PushSender, PushSenders } from './pushSender.ts';

const FCM_BASE_URL = 'https://fcm.googleapis.com';
const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const apnsSettingsSchema = z.object({
  APNS_PRIVATE_KEY: privateKeySchema,
  APNS_KEY_ID: textSchema,
  APNS_TEAM_ID: textSchema,
  APNS_BUNDLE_ID: textSchema,
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
});

const fcmSettingsSchema = z.object({
  FCM_PROJECT_ID: textSchema,
  FCM_CLIENT_EMAIL: textSchema,
  FCM_PRIVATE_KEY: privateKeySchema,
});

async function loadApnsSender(variables: NodeJS.ProcessEnv): Promise<PushSender> {
  const settings = parseVariables(apnsSettingsSchema, variables);
  const { createApnsSender } = await import('./apnsSender.ts');
  return createApnsSender(settings.APNS_BUNDLE_ID, {
    token: {
      key: settings.APNS_PRIVATE_KEY,
      keyId: settings.APNS_KEY_ID,
      teamId: settings.APNS_TEAM_ID,
    },
    production: settings.APNS_ENVIRONMENT === 'production',
  });
}

async function loadFcmSender(variables: NodeJS.ProcessEnv): Promise<PushSender> {
  const settings = parseVariables(fcmSettingsSchema, variables);
  const { JWT } = await import('google-auth-library');
  const { createFcmSender } = await import('./fcmSender.ts');
  const authClient = new JWT({
    email: settings.FCM_CLIENT_EMAIL,
    key: settings.FCM_PRIVATE_KEY,
    scopes: [FCM_SCOPE],
  });
  return createFcmSender({ baseUrl: FCM_BASE_URL, projectId: settings.FCM_PROJECT_ID, authClient });
}

/**
 * A service with none of its variables has no sender, and its library is not imported. One with only
 * some of them is an error.
 */
export async function createPushSenders(
  variables: NodeJS.ProcessEnv,
  logger: Logger,
): Promise<PushSenders> {
  const senders: PushSenders = {};
  if (hasVariable(variables, 'APNS_')) {
    senders.apns = await loadApnsSender(variables);
  }
  if (hasVariable(variables, 'FCM_')) {
    senders.fcm = await loadFcmSender(variables);
  }
  logger.info({ pushServices: Object.keys(senders) }, 'push services configured');
  return senders;
}
