import { expect, test } from './support/fixtures';

test('acceptance 12: names follow the language and fall back to English', async ({ page }) => {
  await page.goto('/settings');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '日本語' }).click();

  await page.getByRole('tablist').last().getByRole('tab').first().click();
  await expect(page.getByText('モコロン', { exact: true })).toBeVisible();
  // The pack has no Japanese name for this item.
  await page.goto('/items/Player_Outfit_GrassBoss001');
  await expect(page.getByRole('heading', { name: 'Zoe Outfit' })).toBeVisible();
});

test('exported progress imports into a fresh installation', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'Caught: Lamball' }).click();
  await page.goto('/settings');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export' }).click();
  const filePath = await (await download).path();
  await page.evaluate(() => localStorage.clear());
  await page.reload();

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import' }).click();
  await (await fileChooser).setFiles(filePath);
  await page.getByRole('button', { name: 'Replace my progress' }).click();

  await page.goto('/');
  await expect(page.getByRole('checkbox', { name: 'Caught: Lamball' })).toBeChecked();
});
