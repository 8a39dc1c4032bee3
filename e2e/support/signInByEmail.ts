import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import type { Page } from '@playwright/test';

export async function requestCode(page: Page, email: string) {
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

/** Completes the studio's sign-in form with the code from the inbox. */
export async function signInByEmail(page: Page, email: string) {
  await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(await connectToTestServer().readSignInCode(email));
  await page.getByRole('button', { name: 'Sign in' }).click();
}
