import { libraryWorkouts } from '@coached/content/libraryWorkouts';
import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import { listCoachWorkouts, saveCoachWorkout } from '@coached/server/test/studioWorkoutFixtures';
import { expect, test } from '@playwright/test';
import { listAxeViolations } from './support/listAxeViolations.ts';
import { openStudio } from './support/openStudio.ts';

const server = connectToTestServer();

async function openWorkouts(page, titles: string[]) {
  const coach = await server.createCoach();
  await Promise.all(titles.map((title) => saveCoachWorkout(coach, { title })));
  await openStudio(page, coach, '/workouts');
  return coach;
}

test('a search narrows the list', async ({ page }) => {
  await openWorkouts(page, ['Leg Day', '<b>Engine</b>']);

  await page.getByRole('searchbox').fill('engine');

  await expect(page.getByRole('listitem')).toHaveText([/<b>Engine<\/b>/]);
  expect(await listAxeViolations(page)).toEqual([]);
});

test('a duplicate of a library workout has its blocks', async ({ page }) => {
  const [{ title, blocks }] = libraryWorkouts;
  const coach = await openWorkouts(page, []);

  await page.getByText('Library', { exact: true }).click();
  await page.getByRole('link', { name: `Duplicate ${title}`, exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('listitem')).toContainText(`${title} (copy)`);
  expect(await listCoachWorkouts(coach)).toMatchObject([{ blocks }]);
});

test('an archived workout can be restored', async ({ page }) => {
  const coach = await openWorkouts(page, ['Leg Day']);
  await page.getByRole('button', { name: 'Archive Leg Day' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Archive' }).click();

  await page.getByText('Archived', { exact: true }).click();
  await page.getByRole('button', { name: 'Restore Leg Day' }).click();

  await expect(page.getByText('Nothing archived')).toBeVisible();
  expect(await listCoachWorkouts(coach)).toHaveLength(1);
});
