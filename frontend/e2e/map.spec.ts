import { expect, openTab, test } from './support/fixtures';

test('acceptance 8: marking a boss beaten on the map raises the boss bar', async ({ page }) => {
  await page.goto('/map');
  await page.getByRole('button', { name: 'Map filters' }).click();
  await page.getByRole('searchbox').fill('anubis');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Field boss/ })
    .click();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /^Anubis · Field boss/ }).click();
  await page.getByRole('button', { name: 'Mark beaten' }).click();
  await openTab(page, 'Tracker');

  await expect(page.getByRole('progressbar', { name: 'Bosses' })).toHaveAttribute(
    'aria-valuenow',
    '1',
  );
});

test('"Show on map" works again after the filter was removed', async ({ page }) => {
  await page.goto('/tracker');
  await page.getByRole('button', { name: 'Show on map: Lamball' }).click();
  await page.getByRole('button', { name: 'Lamball', exact: true }).click();
  await expect(page.getByText('Lv. 1–5')).toBeHidden();

  await openTab(page, 'Tracker');
  await page.getByRole('button', { name: 'Show on map: Lamball' }).click();

  await expect(page.getByText('Lv. 1–5')).toBeVisible();
});

test('a cluster zooms in, and lists the markers that no zoom separates', async ({ page }) => {
  await page.goto('/map?markerId=merchant:-116506_-23892');
  await page.getByRole('button', { name: 'Towers', exact: true }).click();
  await page.getByRole('button', { name: 'Field bosses', exact: true }).click();
  await page.getByRole('button', { name: 'Map filters' }).click();
  await page.getByRole('checkbox', { name: /Merchants/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Merchants · 3 locations' }).click();
  await expect(page.getByRole('button', { name: /^Medal Merchant/ })).toBeInViewport();
  await page.getByRole('button', { name: 'Merchants · 2 locations' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Wandering Merchant/ })
    .click();

  await expect(page.getByRole('heading', { name: /For sale/ })).toBeVisible();
});
