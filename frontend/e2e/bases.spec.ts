import path from 'node:path';

import type { FileChooser, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const SAMPLE_SUMMARY_PATH = path.join(__dirname, '../../docs/sample-save-summary.json');

async function submitName(page: Page, buttonName: string, name: string) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

async function addLamball(page: Page, baseName: string) {
  await page.getByRole('button', { name: new RegExp(`^${baseName}`) }).click();
  await page.getByRole('button', { name: 'Add creature' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Lamball/ })
    .click();
}

async function chooseFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  await page.getByRole('button', { name: 'Import save' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (await fileChooser).setFiles(file);
}

async function importSampleSummary(page: Page) {
  await page.goto('/bases');
  await chooseFile(page, SAMPLE_SUMMARY_PATH);
  await page.getByRole('button', { name: 'Confirm import' }).click();
  await expect(page.getByText('Save imported')).toBeVisible();
}

function readStoredValues(page: Page) {
  return page.evaluate(() => ({ ...localStorage }));
}

test('acceptance 5: one caught creature cannot work at two bases of a world', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'Caught: Lamball' }).click();
  await page.goto('/bases');
  await submitName(page, 'Create world', 'Isle');
  await submitName(page, 'Add base', 'Farm');
  await submitName(page, 'Add base', 'Mine');
  await addLamball(page, 'Farm');
  await page.goto('/bases');

  await addLamball(page, 'Mine');

  await expect(page.getByRole('alert')).toContainText(
    'You’ve caught 1 Lamball, and it already works in this world: Farm ×1.',
  );
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Nobody works here yet.')).toBeVisible();
});

test('acceptance 6: a save summary creates bases and raises catch counts', async ({ page }) => {
  await importSampleSummary(page);

  await expect(page.getByRole('button', { name: /^Ore Camp 3 workers/ })).toBeVisible();
  await page.getByRole('button', { name: /^Berry Farm 5 workers/ }).click();
  await expect(page.getByRole('group', { name: 'Lamball' })).toContainText('2');
  await page.goto('/creatures/SheepBall');
  await expect(page.getByRole('group', { name: 'Catch count' })).toContainText('3');
});

test('acceptance 7: a malformed file is not recognised and changes nothing', async ({ page }) => {
  await importSampleSummary(page);
  const expectedValues = await readStoredValues(page);

  await chooseFile(page, {
    name: 'save.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{"worlds":[{"name":"Sunny Isles","bases":[{"na'),
  });

  await expect(page.getByText('File not recognised')).toBeVisible();
  expect(await readStoredValues(page)).toEqual(expectedValues);
});

test('importing a world again does not duplicate it or its bases', async ({ page }) => {
  await importSampleSummary(page);

  await importSampleSummary(page);

  await expect(page.getByRole('radio', { name: 'Sunny Isles' })).toHaveCount(1);
  await expect(page.getByText('2 bases')).toBeVisible();
});
