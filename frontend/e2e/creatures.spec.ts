import { expect, test } from './support/fixtures';

test('acceptance 1: a creature is found offline and shows its stats and skills', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Index' })).toBeVisible();
  await context.setOffline(true);

  await page.getByRole('searchbox').fill('anubis');
  await page.getByRole('button', { name: /^139 Anubis/ }).click();

  await expect(page.getByRole('progressbar', { name: 'Attack' })).toHaveAttribute(
    'aria-valuenow',
    '130',
  );
  await expect(page.getByRole('button', { name: /Stone Blast/ })).toBeVisible();
});

test('a catch count survives a restart', async ({ page }) => {
  await page.goto('/creatures/Anubis');
  await page.getByRole('button', { name: 'Increase: Catch count' }).click();
  await page.getByRole('button', { name: 'Increase: Catch count' }).click();

  await page.reload();

  await expect(page.getByRole('group', { name: 'Catch count' })).toContainText('2');
});
