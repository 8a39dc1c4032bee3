import { TurboModuleRegistry } from 'react-native';
import { createNativePlatform } from '../src/platform/native/createNativePlatform.ts';
import type { Platform } from '../src/platform/platform.ts';
import { productionConfig } from '../src/productionConfig.ts';
import { createFakePushChannel } from './fakes/fakePushChannel.ts';
import { createFakeSubscriptions } from './fakes/fakeSubscriptions.ts';
import { getDevApiUrl } from './getDevApiUrl.ts';

type SourceCodeModule = { getConstants: () => { scriptURL: string } };

/** The native adapters, with fakes for the services that need store accounts. */
export function createDebugPlatform(): Platform {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
  const platform = createNativePlatform({ ...productionConfig, apiUrl: getDevApiUrl(scriptURL) });
  return {
    ...platform,
    createPushChannel: (context) => createFakePushChannel(context, platform),
    createSubscriptions: (context) => createFakeSubscriptions(context, platform),
  };
}
