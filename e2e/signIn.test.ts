import { deleteAccountEndpoint } from '@coached/api/endpoints/account';
import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import { expect, test } from '@playwright/test';
import { listAxeViolations } from './support/listAxeViolations.ts';
import { openStudio } from './support/openStudio.ts';
import { requestCode, signInByEmail } from './support/signInByEmail.ts';

const server = connectToTestServer();

test('a coach signs in by email code and arrives at the requested page', async ({ page }) => {
  const coach = await server.createCoach();
  await openStudio(page, null, '/workouts');

  await signInByEmail(page, coach.email);

  await expect(page.getByRole('heading', { name: 'Workouts' })).toBeVisible();
});

test('an invalid code shows an accessible error beside its field', async ({ page }) => {
  const coach = await server.createCoach();
  await openStudio(page, null);
  await requestCode(page, coach.email);

  await page.getByLabel('6-digit code').fill('12345');
  await page.keyboard.press('Enter');

  await expect(page.getByLabel('6-digit code')).toHaveAccessibleDescription(/Enter the 6 digits/);
  expect(await listAxeViolations(page)).toEqual([]);
});

test('a member is told that the studio is for coaches', async ({ page }) => {
  await openStudio(page, await server.createVisitor());

  await expect(page.getByRole('heading', { name: 'The studio is for coaches' })).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
});

test('signing out returns to the sign-in form', async ({ page }) => {
  await openStudio(page, await server.createCoach());

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in to the studio' })).toBeVisible();
});

test('a session that ends while the studio is open brings back the sign-in form', async ({
  page,
}) => {
  const coach = await server.createCoach();
  await openStudio(page, coach, '/profile');
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await coach.call(deleteAccountEndpoint, {});

  await page.getByRole('link', { name: 'Picks' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in to the studio' })).toBeVisible();
});

test('a suspended coach who signs in is told of the suspension', async ({ page }) => {
  const coach = await server.createCoach();
  await server.runSql('update users set suspended_at = now() where id = $1', [coach.userId]);
  await openStudio(page, null);

  await signInByEmail(page, coach.email);

  await expect(page.getByRole('heading', { name: 'This account is suspended' })).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
});
