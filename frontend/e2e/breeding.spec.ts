import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function selectSpecies(page: Page, fieldLabel: string, name: string) {
  await page.getByRole('button', { name: `${fieldLabel} ·` }).click();
  const picker = page.getByRole('dialog');
  await picker.getByRole('searchbox').fill(name);
  await picker.getByText(name, { exact: true }).click();
}

async function selectPassives(page: Page, names: string[]) {
  await pressButton(page, 'Passives');
  for (const name of names) {
    await page.getByRole('searchbox', { name: 'Search passives' }).fill(name);
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await pressButton(page, 'Done');
}

async function addIndividual(page: Page, creatureId: string, gender: string, passiveName: string) {
  await page.goto(`/creatures/${creatureId}`);
  await pressButton(page, 'Add to roster');
  await page.getByRole('tab', { name: gender, exact: true }).click();
  await selectPassives(page, [passiveName]);
  await pressButton(page, 'Save');
  await expect(page.getByText('Saved to your roster')).toBeVisible();
}

test('acceptance 3: a special pair shows its child with the special flag', async ({ page }) => {
  await page.goto('/breeding');
  await page.getByRole('tab', { name: 'Find child' }).click();

  await selectSpecies(page, 'First parent', 'Relaxaurus');
  await selectSpecies(page, 'Second parent', 'Sparkit');

  await expect(page.getByRole('button', { name: /^Relaxaurus Lux/ })).toBeVisible();
  await expect(page.getByText('Special', { exact: true })).toBeVisible();
});

test('acceptance 4: the parent pairs of a child start with the special pair', async ({ page }) => {
  await page.goto('/breeding');

  await selectSpecies(page, 'Child', 'Relaxaurus Lux');

  await expect(page.getByRole('group').first()).toHaveText(/Special.*Relaxaurus.*Sparkit/);
});

test('a plan from the roster is saved and survives a restart', async ({ page }) => {
  await addIndividual(page, 'SheepBall', 'Male', 'Swift');
  await addIndividual(page, 'ChickenPal', 'Female', 'Runner');
  await page.goto('/breeding?mode=chain');
  await selectSpecies(page, 'Target', 'Teafant');
  await selectPassives(page, ['Swift', 'Runner']);
  await expect(page.getByText('Best plan found')).toBeVisible();
  await pressButton(page, 'Save chain');
  await pressButton(page, 'Save');

  await page.goto('/chains');
  await page.getByRole('button', { name: /Teafant.*Swift · Runner/ }).click();

  await expect(page.getByText('60%')).toBeVisible();
});
