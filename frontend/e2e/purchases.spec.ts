import type { Page } from '@playwright/test';

import { expect, openTab, test } from './support/fixtures';
import { BACKEND_URL } from './support/ports';
import { completeSignIn, createEmailAddress } from './support/signIn';

function getIndexAd(page: Page) {
  return page.getByRole('link', { name: /Enjoying Hatchlore\?/ });
}

/** Buys Pro in the open Store sheet, and returns the id of the store transaction. */
async function buyPro(page: Page): Promise<string> {
  const verification = page.waitForRequest('**/purchase/verify');
  await page.getByRole('button', { name: /^Get Pro/ }).click();
  await expect(page.getByText('Purchase complete. Thank you!')).toBeVisible();
  const { purchaseToken } = (await verification).postDataJSON();
  return purchaseToken.split(':').at(-1);
}

async function reinstallApp(page: Page) {
  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
}

test('acceptance 11: a guest signs in to buy Pro, and signing in after a reinstall restores it', async ({
  page,
}) => {
  const email = createEmailAddress();
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Store/ }).click();
  await expect(page.getByRole('heading', { name: 'Sign in before you buy' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Get Pro/ })).toBeHidden();
  await completeSignIn(page, email);
  await buyPro(page);

  await reinstallApp(page);
  await expect(getIndexAd(page)).toBeVisible();
  await page.goto('/account');
  await completeSignIn(page, email);
  await openTab(page, 'Index');

  await expect(page.getByText('Lamball')).toBeVisible();
  await expect(getIndexAd(page)).toBeHidden();
});

test('a refund brings the ads back without a restart', async ({ page, request }) => {
  await page.goto('/');
  await getIndexAd(page).click();
  await completeSignIn(page);
  const transactionId = await buyPro(page);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(getIndexAd(page)).toBeHidden();

  await request.post(`${BACKEND_URL}/purchase/apple-notification`, {
    data: { signedPayload: `refund:${transactionId}` },
    failOnStatusCode: true,
  });

  await expect(getIndexAd(page)).toBeVisible();
});

test('Pro is restored to a new account after the first one is deleted', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Store/ }).click();
  await completeSignIn(page);
  await buyPro(page);
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Account/ }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Account deleted')).toBeVisible();

  await openTab(page, 'Index');
  await getIndexAd(page).click();
  await completeSignIn(page);
  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByRole('heading', { name: 'You have Pro' })).toBeVisible();
});
