import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import { listStudioPicks } from '@coached/server/test/studioWorkoutFixtures';
import { expect, test } from '@playwright/test';
import { listAxeViolations } from './support/listAxeViolations.ts';
import { openStudio } from './support/openStudio.ts';

const server = connectToTestServer();

async function openPicks(page, picks) {
  const coach = await server.createCoach();
  await Promise.all(
    picks.map((pick, position) => server.insertPick({ ...pick, position, coachId: coach.coachId })),
  );
  await openStudio(page, coach, '/picks');
  return coach;
}

/** Starts to publish a workout for a coach with one member, and returns the coach. */
async function openPublishDialog(page) {
  const coach = await server.createCoach();
  await server.createVisitor({ coachId: coach.coachId });
  await server.insertWorkout({ coachId: coach.coachId, title: 'Leg Day' });
  await openStudio(page, coach, '/picks');
  await page.getByRole('button', { name: 'Add a pick' }).click();
  await page.getByRole('button', { name: 'Add Leg Day' }).click();
  return coach;
}

async function schedulePick(page, dateTime: string) {
  await page.getByLabel('Later').check();
  await page.getByLabel('Date and time').fill(dateTime);
  await page.getByRole('button', { name: 'Schedule' }).click();
}

test('the publish dialog states its audience', async ({ page }) => {
  await openPublishDialog(page);

  await expect(page.getByText('Visible to 1 member')).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a pick is scheduled in local time', async ({ page }) => {
    const coach = await openPublishDialog(page);

    await schedulePick(page, '2027-01-18T06:00');

    await expect(page.getByText('Scheduled for Jan 18 at 6:00 AM')).toBeVisible();
    expect(await listStudioPicks(coach)).toMatchObject([
      { publishedAt: '2027-01-18T11:00:00.000Z' },
    ]);
  });
});

test('a time in the past shows an error beside its field', async ({ page }) => {
  await openPublishDialog(page);

  await schedulePick(page, '2027-01-12T06:00');

  await expect(page.getByLabel('Date and time')).toHaveAccessibleDescription(/in the future/);
});

test('a scheduled pick can be published now', async ({ page }) => {
  await openPicks(page, [{ publishedAt: '2027-02-01T06:00:00Z' }]);

  await page.getByRole('button', { name: 'Scheduled for' }).click();
  await page.getByLabel('Now').check();
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByRole('listitem')).toContainText('Published Jan 13');
});

test('the keyboard moves a pick down twice', async ({ page }) => {
  const coach = await openPicks(page, [{ title: 'A' }, { title: 'B' }, { title: 'C' }]);

  await page.getByRole('button', { name: 'Move A down' }).press('Enter');
  await expect(page.getByRole('listitem').getByRole('link')).toHaveText(['B', 'A', 'C']);
  await page.keyboard.press('Enter');

  await expect
    .poll(async () => (await listStudioPicks(coach)).map(({ workout }) => workout.title))
    .toEqual(['B', 'C', 'A']);
});

test('a removed pick leaves the list', async ({ page }) => {
  await openPicks(page, [{ title: 'Leg Day' }, { title: 'Engine' }]);

  await page.getByRole('button', { name: 'Remove Leg Day' }).click();

  await expect(page.getByRole('listitem')).toHaveText([/Engine/]);
});

test('the list has no serious accessibility violation', async ({ page }) => {
  await openPicks(page, [{}, { publishedAt: '2027-02-01T06:00:00Z' }]);

  await expect(page.getByRole('listitem')).toHaveCount(2);
  expect(await listAxeViolations(page)).toEqual([]);
});
