import { expect, test } from './support/fixtures';

test('a search from More leads to the raw materials for 100 cakes', async ({ page }) => {
  await page.goto('/more');
  await page.getByRole('searchbox').fill('cake');
  await page.getByRole('button', { name: /^Cake Common/ }).click();

  await page.getByRole('radio', { name: '100', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Wheat ×1,500' })).toBeVisible();
});

test('a row of a full list closes the sheet and opens its item', async ({ page }) => {
  await page.goto('/structures/CookingStove');
  await page.getByRole('button', { name: /^See all/ }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('pancake');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Pancake/ })
    .click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Pancake' })).toBeVisible();
});

test('the level and its unlocks survive a restart', async ({ page }) => {
  await page.goto('/technologies');
  await page.getByRole('button', { name: /^Your level/ }).click();
  await page.getByRole('radio', { name: '10', exact: true }).click();
  await page.getByRole('button', { name: 'Unlock all up to Lv. 10' }).click();
  await expect(page.getByRole('alert')).toContainText('65 technologies unlocked');

  await page.reload();

  await expect(page.getByRole('button', { name: 'Unlock all up to Lv. 10' })).toBeDisabled();
});

test('a merchant who sells an item opens on the map', async ({ page }) => {
  await page.goto('/items/Arrow');

  await page.getByRole('button', { name: /Near Small Settlement/ }).click();

  await expect(page.getByRole('heading', { name: 'For sale' })).toBeVisible();
});
