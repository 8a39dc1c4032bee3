import { createNativePlatform } from '../src/platform/native/createNativePlatform.ts';
import type { Platform } from '../src/platform/platform.ts';
import { productionConfig } from '../src/productionConfig.ts';
import { createFakePushChannel } from './fakes/fakePushChannel.ts';
import { createFakeSubscriptions } from './fakes/fakeSubscriptions.ts';

/** The iOS simulator shares the computer's loopback, and `npm run android` forwards the port. */
const DEV_API_URL = 'http://localhost:3000';

/** The native adapters, with fakes for the services that need store accounts. */
export function createDebugPlatform(): Platform {
  const platform = createNativePlatform({ ...productionConfig, apiUrl: DEV_API_URL });
  return {
    ...platform,
    createPushChannel: (context) => createFakePushChannel(context, platform),
    createSubscriptions: (context) => createFakeSubscriptions(context, platform),
  };
}
