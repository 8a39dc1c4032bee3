import { createMemoryStorage } from '../../dev/fakes/memoryStorage.ts';
import { createPersistOptions } from '../sync/queryClient.ts';
import { createErasableStorage } from './createErasableStorage.ts';

test('a write of the query cache that is pending during the erasure stores nothing', async () => {
  const storage = createErasableStorage(createMemoryStorage());
  const { persister } = createPersistOptions(storage);
  const cache = { timestamp: 0, buster: '', clientState: { mutations: [], queries: [] } };
  const pendingWrite = persister.persistClient(cache);

  storage.erase();
  await pendingWrite;

  expect(storage.getItem('queryCache')).toBeNull();
});
