import { server } from './server.ts';

export function listPushDevices({ userId }) {
  return server.runSql('select service, token from push_devices where user_id = $1', [userId]);
}
