import { getStudioChallengeEndpoint } from '@coached/api/endpoints/studioChallenges';
import { createTestChallenge } from '@coached/server/test/challengeFixtures';
import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import { createCoachedMember } from '@coached/server/test/studioCommunityFixtures';
import { listCoachWorkouts } from '@coached/server/test/studioWorkoutFixtures';
import { expect, test } from '@playwright/test';
import { listAxeViolations } from './support/listAxeViolations.ts';
import { moveFocusTo } from './support/moveFocusTo.ts';
import { openStudio } from './support/openStudio.ts';

const server = connectToTestServer();

/** Opens a new challenge of a coach who has the workout Leg Day and one member. */
async function openNewChallenge(page) {
  const { coach } = await createCoachedMember(server, { daysPerWeek: 4 });
  await server.insertWorkout({ coachId: coach.coachId, title: 'Leg Day' });
  await openStudio(page, coach, '/challenges/new');
}

async function pressButtonByKeyboard(page, name: string, key = 'Tab') {
  await moveFocusTo(page.getByRole('button', { name, exact: true }), key);
  await page.keyboard.press('Enter');
}

/** In the open picker, adds `title` to the selected week and to each of the weeks after it. */
async function fillWeeksByKeyboard(page, title: string, weekCount: number) {
  const selectedWeek = page
    .getByRole('radiogroup', { name: 'Week' })
    .getByRole('radio', { checked: true });
  for (let weekIndex = 0; weekIndex < weekCount; weekIndex += 1) {
    await pressButtonByKeyboard(page, `Add ${title}`);
    await moveFocusTo(selectedWeek, 'Shift+Tab');
    await page.keyboard.press('ArrowRight');
  }
}

async function addWorkout(page, title: string, weekNumber: number) {
  await page.getByRole('button', { name: `Add workouts to week ${weekNumber}` }).click();
  await page.getByRole('button', { name: `Add ${title}` }).click();
  await page.keyboard.press('Escape');
}

/** Opens the paste form for week 1 of a new challenge, and returns its coach. */
async function openPasteForm(page) {
  const coach = await server.createCoach();
  await openStudio(page, coach, '/challenges/new');
  await page.getByRole('button', { name: 'Add workouts to week 1' }).click();
  await page.getByRole('button', { name: 'Paste a workout' }).click();
  return coach;
}

async function submitWorkoutText(page, text: string) {
  await page.getByLabel('Workout text').fill(text);
  await page.getByRole('button', { name: 'Save and add' }).click();
}

test('the keyboard alone fills and publishes a six-week challenge on one page', async ({
  page,
}) => {
  await openNewChallenge(page);
  await expect(page.getByLabel('Title')).toBeFocused();

  await page.keyboard.type('Spring Six');
  await pressButtonByKeyboard(page, 'Add workouts to week 1');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await fillWeeksByKeyboard(page, 'Leg Day', 6);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Add workouts to week 1' })).toBeFocused();
  await pressButtonByKeyboard(page, 'Publish…', 'Shift+Tab');
  await expect(page.getByRole('button', { name: 'Publish', exact: true })).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(page.getByText('Starts in 5 days')).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'Week' }).filter({ hasText: 'Leg Day' }),
  ).toHaveCount(6);
});

test('workouts are pasted into a week one after the other', async ({ page }) => {
  await openPasteForm(page);

  await submitWorkoutText(page, 'Opener\nAMRAP 5\n10 burpees');
  await expect(page.getByLabel('Workout text')).toHaveValue('');
  await submitWorkoutText(page, 'Tuesday\n5 RFT\n20 air squats');

  await expect(page.getByText('Week 1: Opener, Tuesday')).toBeVisible();
});

test('a pasted workout is saved only after its problem is fixed', async ({ page }) => {
  const coach = await openPasteForm(page);

  await submitWorkoutText(page, 'Monday\nAMRAP 5\n10 burpeez\n20 air squats');
  await submitWorkoutText(page, 'Tuesday\nAMRAP 5\n10 burpees\n20 air squats');

  await expect(page.getByText('Week 1: Tuesday')).toBeVisible();
  expect(await listCoachWorkouts(coach)).toMatchObject([{ title: 'Tuesday' }]);
});

test('the target follows the suggestion for the length and the unit', async ({ page }) => {
  await openNewChallenge(page);

  await page.getByLabel('Length').selectOption('8 weeks');
  await page.getByLabel('Goal counts').selectOption('Minutes');

  await expect(page.getByLabel('Shared target')).toHaveValue('480');
});

test('publishing an empty first week shows an error there', async ({ page }) => {
  await openNewChallenge(page);
  await page.getByLabel('Title').fill('Spring Six');
  await page.getByLabel('Shared target').fill('1,500');

  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByRole('group', { name: 'Week 1' })).toContainText(
    'Add a workout to week 1',
  );
  await expect(page.getByRole('button', { name: 'Add workouts to week 1' })).toBeFocused();
  expect(await listAxeViolations(page)).toEqual([]);
});

test('unsaved work survives a reload', async ({ page }) => {
  await openNewChallenge(page);
  await page.getByLabel('Title').fill('Half-finished');
  await addWorkout(page, 'Leg Day', 2);
  await page.getByRole('button', { name: 'Repeat week 2' }).click();

  await page.reload();

  await expect(page.getByLabel('Title')).toHaveValue('Half-finished');
  await expect(page.getByRole('group', { name: 'Week 3' })).toContainText('Leg Day');
});

test('the editor is empty again after a new challenge is saved', async ({ page }) => {
  await openNewChallenge(page);
  await page.getByLabel('Title').fill('Spring Six');
  await page.getByLabel('Shared target').fill('100');
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByRole('heading', { name: 'Spring Six' })).toBeVisible();

  await page.goto(`${server.url}/challenges/new`);

  await expect(page.getByLabel('Title')).toHaveValue('');
});

test('a later week is filled while the challenge runs', async ({ page }) => {
  const { coach, params, insertWeekWorkout } = await createTestChallenge(server);
  await insertWeekWorkout({ weekIndex: 0, title: 'Leg Day' });
  await openStudio(page, coach, `/challenges/${params.challengeId}`);

  await addWorkout(page, 'Leg Day', 3);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(async () => (await coach.call(getStudioChallengeEndpoint, { params })).workoutsByWeek[2])
    .toMatchObject([{ title: 'Leg Day' }]);
});

test('a duplicate is a draft that starts next Monday', async ({ page }) => {
  const { coach } = await createTestChallenge(server, { title: 'Engine' });
  await openStudio(page, coach, '/challenges');

  await page.getByRole('button', { name: 'Duplicate Engine' }).click();
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByRole('heading', { name: 'Engine (copy)' })).toBeVisible();
  await page.goBack();

  await expect(page.getByRole('listitem')).toHaveText([
    /Engine \(copy\).*Draft.*Jan 18/,
    /Engine.*Week 2 of 4.*Jan 4/,
  ]);
  expect(await listAxeViolations(page)).toEqual([]);
});

test('a draft can be deleted', async ({ page }) => {
  const { coach } = await createTestChallenge(server, { title: 'Engine', status: 'draft' });
  await openStudio(page, coach, '/challenges');

  await page.getByRole('button', { name: 'Delete Engine' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No challenges yet')).toBeVisible();
});
