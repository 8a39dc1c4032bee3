import { listMovementsEndpoint } from '@coached/api/endpoints/movements';
import { getWorkoutEndpoint, listWorkoutsEndpoint } from '@coached/api/endpoints/workouts';
import { builtInMovements } from '@coached/content/builtInMovements';
import { libraryWorkouts } from '@coached/content/libraryWorkouts';
import { indexMovements } from '@coached/domain/movement';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();
const visitor = await server.createVisitor();
const { coachId } = await server.createCoach();

async function listAllWorkouts(query) {
  const { items, nextCursor } = await visitor.call(listWorkoutsEndpoint, { query });
  return nextCursor === null
    ? items
    : [...items, ...(await listAllWorkouts({ ...query, cursor: nextCursor }))];
}

function getWorkout({ id }) {
  return visitor.call(getWorkoutEndpoint, { params: { workoutId: id } });
}

test('serves the built-in movements unchanged', async () => {
  const { items } = await visitor.call(listMovementsEndpoint, {});

  expect(indexMovements(items)).toEqual(indexMovements(builtInMovements));
});

test('pages through the whole library without gaps or repeats', async () => {
  expect(await listAllWorkouts({})).toEqual(libraryWorkouts);
});

test('returns 20 workouts per page', async () => {
  expect((await visitor.call(listWorkoutsEndpoint, { query: {} })).items).toHaveLength(20);
});

test.each([
  ['focus', 'core'],
  ['level', 'advanced'],
  ['format', 'ladder'],
  ['setup', 'kettlebell'],
])('filters by %s', async (field, value) => {
  expect(await listAllWorkouts({ [field]: value })).toEqual(
    libraryWorkouts.filter((workout) => workout[field] === value),
  );
});

test('filters by an inclusive duration range', async () => {
  expect(await listAllWorkouts({ minMinutes: 10, maxMinutes: 15 })).toEqual(
    libraryWorkouts.filter(({ estMinutes }) => estMinutes >= 10 && estMinutes <= 15),
  );
});

test('finds a workout by words of its title in any case and order', async () => {
  const workouts = await listAllWorkouts({ search: ' MINUTE  ten the ' });

  expect(workouts.map(({ title }) => title)).toContain('Ten on the Minute');
});

test('lists title matches before matches of a movement name', async () => {
  const titles = (await listAllWorkouts({ search: 'swing' })).map(({ title }) => title);

  expect(titles.slice(titles.indexOf('Swing School'))).toContain('Around the Room');
});

test('pages through title matches and other matches without gaps or repeats', async () => {
  const hasMatchingTitle = ({ title }) => /e/i.test(title);

  // The keywords of every workout contain this letter.
  expect(await listAllWorkouts({ search: 'e' })).toEqual([
    ...libraryWorkouts.filter(hasMatchingTitle),
    ...libraryWorkouts.filter((workout) => !hasMatchingTitle(workout)),
  ]);
});

test('finds nothing for a word that no workout has', async () => {
  expect(await listAllWorkouts({ search: 'xylophone' })).toEqual([]);
});

test('rejects a malformed cursor', async () => {
  await expect(listAllWorkouts({ cursor: 'not-a-cursor' })).rejects.toMatchObject({ status: 400 });
});

test('hides the unpublished workout of a coach', async () => {
  const draft = await server.insertWorkout({ coachId });

  await expect(getWorkout(draft)).rejects.toMatchObject({ status: 404 });
});

test('keeps a workout readable after its published pick is removed', async () => {
  const workout = await server.insertPick({ coachId, publishedAt: '2020-01-01T00:00:00Z' });

  await server.runSql('delete from coach_picks where workout_id = $1', [workout.id]);

  expect(await getWorkout(workout)).toEqual(workout);
});
