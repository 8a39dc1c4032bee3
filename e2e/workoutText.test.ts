import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import {
  listCoachWorkouts,
  listStudioPicks,
  saveCoachMovement,
} from '@coached/server/test/studioWorkoutFixtures';
import { expect, test } from '@playwright/test';
import { listAxeViolations } from './support/listAxeViolations.ts';
import { openStudio } from './support/openStudio.ts';

const server = connectToTestServer();

/** Pastes `text` into a new workout of a new coach, and returns the coach. */
async function pasteWorkout(page, text: string) {
  const coach = await server.createCoach();
  await openStudio(page, coach, '/workouts/new');
  await expect(page.getByLabel('Workout text')).toBeFocused();
  await page.keyboard.insertText(text);
  return coach;
}

test('three key presses publish a pasted workout that has no title', async ({ page }) => {
  const coach = await pasteWorkout(page, '21-15-9\nThrusters (95/65 lb)\nPull-ups');

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Publish', exact: true })).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(page.getByRole('list', { name: 'Picks' })).toContainText(
    'Thruster and Pull-Up Ladder',
  );
  expect((await listStudioPicks(coach))[0].workout).toMatchObject({
    focus: 'full_body',
    setup: 'gym',
    formatParams: { ladderStart: 21, ladderStep: -6, ladderEnd: 9 },
    blocks: [{ loadKg: 43.091, scaledLoadKg: 29.484 }, {}],
  });
});

test('each problem is marked in the text and prevents saving', async ({ page }) => {
  const coach = await pasteWorkout(page, 'AMRAP 12\n10 burpeez\n15 kettlebell swings @ 24/16');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.locator('mark')).toHaveText(['burpeez', '@ 24/16']);
  await expect(page.getByLabel('Workout text')).toBeFocused();
  expect(await listAxeViolations(page)).toEqual([]);
  expect(await listCoachWorkouts(coach)).toEqual([]);
});

test('a suggested fix rewrites the text', async ({ page }) => {
  await pasteWorkout(page, 'AMRAP 12\n10 burpeez');

  await page
    .getByRole('group', { name: 'Line 2' })
    .getByRole('button', { name: 'Burpee', exact: true })
    .click();

  await expect(page.getByLabel('Workout text')).toHaveValue('AMRAP 12\n10 Burpee');
});

test('choosing a format in the fields resolves a text without one', async ({ page }) => {
  await pasteWorkout(page, '10 burpees\n20 air squats');
  await expect(page.getByText('1 problem to fix')).toBeVisible();

  await page.getByText('For Time', { exact: true }).click();

  await expect(page.getByText('1 problem to fix')).toBeHidden();
});

test('an unknown line becomes a block once the coach has added its movement', async ({ page }) => {
  const coach = await pasteWorkout(page, 'AMRAP 12\n10 burpees\n7 zercher squats');
  await saveCoachMovement(coach, { name: 'Zercher Squat' });

  await page.reload();

  await expect(page.getByRole('group', { name: 'Zercher Squat' }).getByLabel('Amount')).toHaveValue(
    '7',
  );
});

test('text over 10,000 characters is refused and kept', async ({ page }) => {
  const text = '10 burpees, '.repeat(900);

  await pasteWorkout(page, text);

  await expect(page.getByText('Use at most 10,000 characters')).toBeVisible();
  await expect(page.getByLabel('Workout text')).toHaveValue(text);
});

test('text with too many movements gets fields for only the first 40', async ({ page }) => {
  await pasteWorkout(page, `For time\n${'10 burpees, '.repeat(700)}`);

  await expect(page.getByText('1 problem to fix')).toBeVisible();
  await expect(page.getByLabel('Amount')).toHaveCount(40);
});
