import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import { BACKEND_URL } from './ports';

export function createEmailAddress(): string {
  return `${randomUUID()}@example.com`;
}

/** Completes the sign-in form that is on screen, with the code that the SMTP sink received. */
export async function completeSignIn(page: Page, email = createEmailAddress()) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeField).toBeVisible();

  const response = await page.request.get(`${BACKEND_URL}/dev/sign-in-code`, { params: { email } });
  const { code } = await response.json();
  await codeField.fill(code);
  await expect(codeField).toBeHidden();
}
