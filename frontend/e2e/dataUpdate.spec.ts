import type { Page } from '@playwright/test';

import { createArchive } from '../test/packArchives';
import { expect, openTab, test } from './support/fixtures';
import { BACKEND_URL } from './support/ports';
import { completeSignIn } from './support/signIn';

const PACKS_URL = `${BACKEND_URL}/dev/datapacks`;

/** Publishes version 9.0.0.1, in which Lamball is named Woolball. */
async function publishPack(page: Page, params = { corrupt: false }) {
  const data = Buffer.from(createArchive());
  await page.request.post(PACKS_URL, { data, params, failOnStatusCode: true });
}

async function downloadUpdate(page: Page) {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Check for update' }).click();
  await page.getByRole('button', { name: 'Download' }).click();
}

test.afterEach(({ request }) => request.delete(PACKS_URL));

test('a published pack is installed and still active after a restart', async ({ page }) => {
  await publishPack(page);

  await downloadUpdate(page);
  await expect(page.getByText('Data version 9.0.0.1')).toBeVisible();
  await page.goto('/');

  await expect(page.getByText('Woolball')).toBeVisible();
});

test('a corrupt download keeps the old pack', async ({ page }) => {
  await publishPack(page, { corrupt: true });

  await downloadUpdate(page);
  await expect(page.getByText('The download arrived damaged. Try again.')).toBeVisible();
  await openTab(page, 'Index');

  await expect(page.getByText('Lamball')).toBeVisible();
});

test('a signed-in app is told about a new pack', async ({ page }) => {
  await page.goto('/account');
  await completeSignIn(page);

  await publishPack(page);

  await expect(page.getByRole('alert')).toContainText('New game data is available');
});
