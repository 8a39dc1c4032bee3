import { listWorkoutsEndpoint } from '@coached/api/endpoints/workouts';
import { builtInMovements } from '@coached/content/builtInMovements';
import { libraryWorkouts } from '@coached/content/libraryWorkouts';
import { indexMovements } from '@coached/domain/movement';
import { server } from '../../../test/server.ts';
import { filterWorkouts } from './filterWorkouts.ts';

test.each([
  { focus: 'core', level: 'advanced', setup: 'gym' },
  { format: 'emom', setup: 'home', minMinutes: 20, maxMinutes: 30 },
  { search: 'SWÍNGS, ladder' },
  { focus: 'upper', format: 'amrap', search: 'push-ups' },
])('finds the same workouts as the server for %j', async (filters) => {
  const visitor = await server.createVisitor();
  const { items } = await visitor.call(listWorkoutsEndpoint, { query: filters });

  const workouts = filterWorkouts(libraryWorkouts, filters, indexMovements(builtInMovements));

  expect(items).not.toHaveLength(0);
  expect(workouts.map(({ id }) => id)).toEqual(items.map(({ id }) => id));
});
