import { expect, test } from './support/fixtures';

test('a skill is found offline and leads to a creature that learns it', async ({
  page,
  context,
}) => {
  await page.goto('/skills');
  await expect(page.getByRole('button', { name: /^Abnormal/ })).toBeVisible();
  await context.setOffline(true);

  await page.getByRole('searchbox', { name: 'Name or effect' }).fill('fire ball');
  await page.getByRole('button', { name: /^Fire Ball Power 600/ }).click();
  await page.getByRole('button', { name: /^Gobfin Ignis .* Lv\. 40/ }).click();

  await expect(page.getByRole('heading', { name: 'Gobfin Ignis', exact: true })).toBeVisible();
});

test('a creature leads to the figures of its partner skill at the top level', async ({ page }) => {
  await page.goto('/creatures/PinkCat');

  await page.getByRole('button', { name: /Carry limit \+100/ }).click();
  await page.getByRole('tab', { name: 'Lv. 5' }).click();

  await expect(page.getByText('+200')).toBeVisible();
});

test('a narrow phone filters skills by kind with chips', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto('/skills');

  await page.getByRole('radio', { name: 'Partner' }).click();

  await expect(page.getByText('Aegis Shield')).toBeVisible();
  await expect(page.getByText('Abnormal')).toBeHidden();
});
