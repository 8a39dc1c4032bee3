import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import { createCoachedMember } from '@coached/server/test/studioCommunityFixtures';
import { expect, test } from '@playwright/test';
import { listAxeViolations } from './support/listAxeViolations.ts';
import { openPhonePreview } from './support/openPhonePreview.ts';
import { openStudio } from './support/openStudio.ts';

const server = connectToTestServer();

function clickButton(page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function publishPick(studio, workoutText: string) {
  await studio.getByRole('link', { name: 'New workout' }).click();
  await studio.getByLabel('Workout text').fill(workoutText);
  await clickButton(studio, /^Publish/);
  await studio.getByRole('dialog').getByRole('button', { name: 'Publish' }).click();
  await studio.waitForURL('**/picks');
}

async function publishChallenge(studio, { title, startDate, workoutTitle }) {
  await studio.getByRole('link', { name: 'Challenges' }).click();
  await studio.getByRole('link', { name: 'New challenge' }).click();
  await studio.getByLabel('Title').fill(title);
  await studio.getByLabel('Start date').fill(startDate);
  await studio.getByLabel('Shared target').fill('10');
  await clickButton(studio, 'Add workouts to week 1');
  await clickButton(studio, `Add ${workoutTitle}`);
  await clickButton(studio, 'Close');
  await clickButton(studio, 'Publish…');
  await expect(studio.getByText('Visible to 1 member')).toBeVisible();
  await clickButton(studio, 'Publish');
}

async function joinChallenge(phone, title: string) {
  await clickButton(phone, new RegExp(title));
  await clickButton(phone, /^Join/);
  await clickButton(phone, 'Back');
}

async function runNextStep(phone, duration: string) {
  await clickButton(phone, /^Start/);
  await expect(phone.getByRole('button', { name: 'Pause' })).toBeVisible();
  await phone.clock.fastForward(duration);
  await clickButton(phone, 'Save');
}

test('a workout that is published in the studio and run on the phone moves the total live', async ({
  page: studio,
  browser,
}) => {
  const { coach, member } = await createCoachedMember(server);
  await openStudio(studio, coach);
  await publishPick(studio, 'Opener\nAMRAP 5\n10 burpees\n20 air squats');
  await publishChallenge(studio, {
    title: 'Winter Engine',
    startDate: '2027-01-11',
    workoutTitle: 'Opener',
  });
  await expect(studio.getByText('0 of 10 workouts')).toBeVisible();

  await using phone = await openPhonePreview(browser, member);
  await joinChallenge(phone, 'Winter Engine');
  await expect(studio.getByText('1 participant')).toBeVisible();
  await runNextStep(phone, '05:15');

  await expect(studio.getByText('1 of 10 workouts')).toBeVisible();
  await expect(studio.getByRole('figure')).toContainText('1 workout ahead of pace');
  expect(await listAxeViolations(studio)).toEqual([]);
});
