import { expect, test } from './support/fixtures';

test('a suggested team is saved for its encounter and survives a restart', async ({ page }) => {
  await page.goto('/creatures/Anubis');
  await page.getByRole('button', { name: 'Increase: Catch count' }).click();
  await page.goto('/bosses');
  await page.getByRole('searchbox', { name: 'Search bosses' }).fill('zoe');
  await page.getByRole('button', { name: /^Zoe & Grizzbolt/ }).click();

  await page.getByRole('button', { name: 'Suggest team' }).click();
  await page.getByRole('button', { name: 'Use this team' }).click();
  await page.reload();

  await expect(page.getByText('Strong team')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove: Anubis' })).toBeVisible();
});

test.describe('from a boss to a counter, its chain and the missing parent', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await page.getByRole('checkbox', { name: 'Caught: Lamball' }).click();
    await page.getByRole('checkbox', { name: 'Caught: Cattiva' }).click();
    await page.goto('/bosses/tower:ElectricBoss');
    await page.getByRole('button', { name: 'Breed: Mammorest' }).click();
    await page.getByRole('button', { name: 'Show on map: Helzephyr' }).click();
  });

  test('the map shows the spawns of the parent', async ({ page }) => {
    await expect(page.getByRole('button', { name: /^Helzephyr Lv\./ })).toBeVisible();
  });

  test('the More tab returns to the boss', async ({ page }) => {
    await page.getByRole('tab', { name: 'More' }).click();

    await expect(page.getByRole('heading', { name: 'Axel & Orserk' })).toBeVisible();
  });
});

test('an encounter links to its boss on the map', async ({ page }) => {
  await page.goto('/bosses/tower:GrassBoss');

  await page.getByRole('button', { name: 'Show on map', exact: true }).click();

  await expect(
    page.getByRole('button', { name: /^Zoe & Grizzbolt · Tower boss/, expanded: true }),
  ).toBeVisible();
});
