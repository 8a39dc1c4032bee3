import { waitFor } from '@testing-library/react-native';
import { listPushDevices } from './listPushDevices.ts';

/** A message that is sent before the app has registered its device never reaches it. */
export function waitUntilPushRegistered(user) {
  return waitFor(async () => expect(await listPushDevices(user)).toHaveLength(1));
}
