import { randomUUID } from 'node:crypto';
import { registerPushDeviceEndpoint, type PushDevice } from '@coached/api/endpoints/push';

/** Registers a device for the session of `user`, and returns its token. */
export async function registerTestDevice(
  user,
  { service = 'apns', token = randomUUID() }: Partial<PushDevice> = {},
) {
  await user.call(registerPushDeviceEndpoint, { body: { service, token } });
  return token;
}
