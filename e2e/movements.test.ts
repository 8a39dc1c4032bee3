import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import { AIR_SQUAT, saveCoachMovement } from '@coached/server/test/studioWorkoutFixtures';
import { expect, test } from '@playwright/test';
import { listAxeViolations } from './support/listAxeViolations.ts';
import { openStudio } from './support/openStudio.ts';

const server = connectToTestServer();

async function startFromAirSquat(page) {
  await openStudio(page, await server.createCoach(), '/movements');
  await page.getByRole('button', { name: 'New movement' }).click();
  await page.getByRole('combobox', { name: 'Start from' }).fill('air squat');
  await page.getByRole('option', { name: 'Air Squat', exact: true }).click();
}

test('a new movement starts with the cues of its source', async ({ page }) => {
  await startFromAirSquat(page);

  await page.getByLabel('Name').fill('Tempo Squat');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('listitem').filter({ hasText: 'Tempo Squat' })).toContainText(
    AIR_SQUAT.cues[0],
  );
});

test('Escape closes an unchanged form at once', async ({ page }) => {
  await openStudio(page, await server.createCoach(), '/movements');
  await page.getByRole('button', { name: 'New movement' }).click();

  await page.getByLabel('Name').press('Escape');

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a changed form keeps its text when the discard dialog is dismissed', async ({ page }) => {
  await startFromAirSquat(page);
  await page.getByLabel('Name').fill('Tempo Squat');

  await page.getByLabel('Name').press('Escape');
  await page.getByRole('button', { name: 'Discard' }).press('Escape');

  await expect(page.getByRole('button', { name: 'Discard' })).toBeHidden();
  await expect(page.getByLabel('Name')).toHaveValue('Tempo Squat');
});

test('Discard closes a changed form', async ({ page }) => {
  await startFromAirSquat(page);

  await page.getByLabel('Name').press('Escape');
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('an invalid clip address shows an error beside its field', async ({ page }) => {
  await startFromAirSquat(page);

  await page.getByLabel('Your own clip').fill('http://clips.example/squat.mp4');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByLabel('Your own clip')).toHaveAccessibleDescription(
    /Enter the https address/,
  );
  expect(await listAxeViolations(page)).toEqual([]);
});

test('the content security policy lets the browser request the coach’s own clip', async ({
  page,
}) => {
  const clipUrl = 'https://clips.example/squat.mp4';
  const requestedUrls = [];
  await page.route(clipUrl, (route) => {
    requestedUrls.push(route.request().url());
    return route.fulfill({ status: 404 });
  });
  const coach = await server.createCoach();
  await saveCoachMovement(coach, { name: 'Tempo Squat', clipUrl });
  await openStudio(page, coach, '/movements');

  await page.getByRole('button', { name: 'Watch Tempo Squat' }).click();

  await expect(page.getByText('This clip didn’t play')).toBeVisible();
  expect(requestedUrls).toContain(clipUrl);
});
