import { getCoachProfileEndpoint } from '@coached/api/endpoints/studioProfile';
import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import { expect, test } from '@playwright/test';
import { listAxeViolations } from './support/listAxeViolations.ts';
import { openStudio } from './support/openStudio.ts';

const server = connectToTestServer();

test('the invite link ends in the invite code', async ({ page }) => {
  const coach = await server.createCoach();

  await openStudio(page, coach, '/profile');

  await expect(page.getByRole('textbox', { name: 'Invite link' })).toHaveValue(
    `${server.url}/join/${coach.inviteCode}`,
  );
  expect(await listAxeViolations(page)).toEqual([]);
});

test('replacing the invite code shows a new one', async ({ page }) => {
  const coach = await server.createCoach();
  await openStudio(page, coach, '/profile');

  await page.getByRole('button', { name: 'Replace the code' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Replace' }).click();

  await expect(page.getByRole('status', { name: 'Invite code' })).not.toHaveText(coach.inviteCode);
});

test('a saved name appears in the sidebar', async ({ page }) => {
  await openStudio(page, await server.createCoach(), '/profile');

  await page.getByLabel('Name').fill('Ines Duarte');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('navigation')).toContainText('Ines Duarte');
});

test('the saved load unit applies to loads written without one', async ({ page }) => {
  const coach = await server.createCoach();
  await openStudio(page, coach, '/profile');
  await page.getByLabel('Load unit').selectOption('Pounds');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(() => coach.call(getCoachProfileEndpoint, {}))
    .toMatchObject({ defaultLoadUnit: 'lb' });

  await page.goto(`${server.url}/workouts/new`);
  await page.getByLabel('Workout text').fill('For time\n30 thrusters @ 95/65');

  await expect(page.getByRole('region', { name: 'Summary' })).toContainText('95/65 lb');
});
