import { createMemoryStorage } from '../../dev/fakes/memoryStorage.ts';
import { createErasableStorage } from './createErasableStorage.ts';

test('ignores a write after the erasure', () => {
  const storage = createErasableStorage(createMemoryStorage());

  storage.erase();
  storage.setItem('queryCache', '{}');

  expect(storage.getItem('queryCache')).toBeNull();
});
