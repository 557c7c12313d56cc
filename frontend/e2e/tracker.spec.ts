import { expect, openTab, test } from './support/fixtures';

test('acceptance 2: a first catch raises completion and ticks the Index tile', async ({ page }) => {
  await page.goto('/tracker');
  await expect(page.getByText('Mark creatures as caught to begin')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Caught: Lamball' }).click();

  await expect(page.getByText('1 of 2,912')).toBeVisible();
  await openTab(page, 'Index');
  await expect(page.getByRole('checkbox', { name: 'Caught: Lamball' })).toBeChecked();
});
