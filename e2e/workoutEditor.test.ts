import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import { listCoachWorkouts } from '@coached/server/test/studioWorkoutFixtures';
import { expect, test } from '@playwright/test';
import { listAxeViolations } from './support/listAxeViolations.ts';
import { openStudio } from './support/openStudio.ts';

const server = connectToTestServer();

/** Opens a 10-minute AMRAP of air squats and push-ups, and returns its coach. */
async function openSavedWorkout(page) {
  const coach = await server.createCoach();
  const { id } = await server.insertWorkout({ coachId: coach.coachId });
  await openStudio(page, coach, `/workouts/${id}`);
  return coach;
}

async function saveWorkout(page) {
  await page.getByRole('button', { name: 'Save' }).click();
  await page.waitForURL('**/workouts');
}

async function addMovement(page, search: string) {
  await page.getByRole('combobox', { name: 'Add a movement' }).fill(search);
  await page.getByRole('listbox').getByRole('option').first().click();
}

test('a workout built in the fields is saved as entered', async ({ page }) => {
  const coach = await server.createCoach();
  await openStudio(page, coach, '/workouts/new');

  await page.getByText('EMOM', { exact: true }).click();
  await page.getByLabel('Every').fill('1:30');
  await addMovement(page, 'burpees');
  await addMovement(page, 'goblet squat');
  await page
    .getByRole('group', { name: 'Goblet Squat' })
    .getByLabel('Load', { exact: true })
    .fill('22,5');
  await page.getByRole('button', { name: 'Move Goblet Squat up' }).click();
  await saveWorkout(page);

  expect(await listCoachWorkouts(coach)).toMatchObject([
    {
      format: 'emom',
      formatParams: { intervalSec: 90, rounds: 12 },
      blocks: [{ reps: 10, loadKg: 22.5 }, { reps: 10 }],
    },
  ]);
});

test('the estimated time follows the fields', async ({ page }) => {
  await openSavedWorkout(page);

  await page.getByLabel('Duration').fill('25');

  await expect(page.getByLabel('Estimated time')).toHaveText('25 min');
});

test('saving focuses an invalid field, which shows its error', async ({ page }) => {
  await openSavedWorkout(page);
  const amountField = page.getByRole('group', { name: 'Push-Up' }).getByLabel('Amount');
  await amountField.fill('ten');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(amountField).toBeFocused();
  await expect(amountField).toHaveAccessibleDescription('Enter a number, using digits only.');
  expect(await listAxeViolations(page)).toEqual([]);
});

test('unsaved work survives a reload', async ({ page }) => {
  await openSavedWorkout(page);
  await page.getByLabel('Title').fill('Half-finished');

  await page.reload();

  await expect(page.getByLabel('Title')).toHaveValue('Half-finished');
});

test('discarding restores the saved workout', async ({ page }) => {
  await openSavedWorkout(page);
  await page.getByLabel('Duration').fill('25');

  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByLabel('Duration')).toHaveValue('10');
});

test('the editor is empty again after a new workout is saved', async ({ page }) => {
  await openStudio(page, await server.createCoach(), '/workouts/new');
  await page.getByLabel('Workout text').fill('AMRAP 7\n10 burpees');
  await saveWorkout(page);

  await page.getByRole('link', { name: 'New workout' }).click();

  await expect(page.getByLabel('Workout text')).toHaveValue('');
});

test('a save that failed offline can be repeated', async ({ page, context }) => {
  const coach = await openSavedWorkout(page);
  await page.getByLabel('Title').fill('Renamed');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');

  await context.setOffline(false);
  await saveWorkout(page);

  expect(await listCoachWorkouts(coach)).toMatchObject([{ title: 'Renamed' }]);
});

test('a generated draft has the chosen setup and format', async ({ page }) => {
  const coach = await openSavedWorkout(page);
  const dialog = page.getByRole('dialog');

  await page.getByRole('button', { name: 'Generate a draft' }).click();
  await dialog.getByLabel('Setup').selectOption('Kettlebell');
  await dialog.getByLabel('Format').selectOption('EMOM');
  await dialog.getByRole('button', { name: 'Generate' }).click();
  await saveWorkout(page);

  expect(await listCoachWorkouts(coach)).toMatchObject([{ setup: 'kettlebell', format: 'emom' }]);
});

test('the preview shows the substitutions for another setup', async ({ page }) => {
  await openStudio(page, await server.createCoach(), '/workouts/new');
  await page.getByLabel('Workout text').fill('AMRAP 12\n10 goblet squats\n10 push-ups');

  await page.getByRole('button', { name: 'Preview by setup and level' }).click();

  await expect(page.getByRole('region', { name: 'Beginner' })).toContainText(
    'Instead of Goblet Squat',
  );
  expect(await listAxeViolations(page)).toEqual([]);
});

test('a movement search at the end of the page stays in view while typing', async ({ page }) => {
  await openSavedWorkout(page);
  const searchField = page.getByRole('combobox', { name: 'Add a cool-down stretch' });

  await searchField.fill('sphinx');

  await expect(page.getByRole('option', { name: 'Sphinx Stretch' })).toBeInViewport();
  await expect(searchField).toBeInViewport();
});
