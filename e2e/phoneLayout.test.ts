import { builtInMovements } from '@coached/content/builtInMovements';
import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import { expect, test } from '@playwright/test';
import { openPhonePreview } from './support/openPhonePreview.ts';

const server = connectToTestServer();
const FOR_TIME = { format: 'for_time', formatParams: {} };
const KEYBOARD_HEIGHT = 300;

async function openPick(browser, workoutFields, viewport) {
  const { coachId } = await server.createCoach();
  await server.insertPick({ coachId, ...workoutFields });
  const page = await openPhonePreview(browser, await server.createMember({ coachId }), {
    viewport,
  });
  await page.getByRole('button', { name: /Coach’s pick/ }).click();
  return page;
}

/** Returns the rectangle of each line of the text in `element`, as the real font draws it. */
function listLineRectangles(element: HTMLElement) {
  const range = document.createRange();
  range.selectNodeContents(element);
  return [...range.getClientRects()].map(({ left, right }) => ({ left, right }));
}

test('the clock shows all of 1:40:00 in one line of a 320-wide screen', async ({ browser }) => {
  // A tall screen permits the largest font size.
  const page = await openPick(browser, FOR_TIME, { width: 320, height: 844 });
  const startedAtMs = server.getNowMs();
  await page.clock.setFixedTime(startedAtMs);
  await page.getByRole('button', { name: 'Start' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();

  await page.clock.setFixedTime(startedAtMs + 6000 * 1000);
  await expect(page.getByRole('timer')).toHaveText('1:40:00');
  await page.evaluate(() => document.fonts.ready);

  const lines = await page.getByRole('timer').evaluate(listLineRectangles);
  expect(lines).toHaveLength(1);
  expect(lines[0].left).toBeGreaterThanOrEqual(0);
  expect(lines[0].right).toBeLessThanOrEqual(320);
});

test('a Summary with 8 loads can be completed above the keyboard of a 360 x 640 screen', async ({
  browser,
}) => {
  const movements = builtInMovements.filter(({ equipment }) => equipment === 'barbell').slice(0, 8);
  const blocks = movements.map(({ id }) => ({ movementId: id, reps: 5, loadKg: 40 }));
  const page = await openPick(browser, { ...FOR_TIME, blocks }, { width: 360, height: 640 });
  await page.getByRole('button', { name: 'Log without timer' }).click();
  const lastLoadField = page.getByRole('textbox', { name: movements[7].name, exact: true });
  const noteField = page.getByRole('textbox', { name: 'Private note' });

  // `Screen` shortens itself by the height of the keyboard, which the preview does not have.
  await page.setViewportSize({ width: 360, height: 640 - KEYBOARD_HEIGHT });

  await lastLoadField.scrollIntoViewIfNeeded();
  await expect(lastLoadField).toBeInViewport({ ratio: 1 });
  await noteField.scrollIntoViewIfNeeded();
  await expect(noteField).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
});
