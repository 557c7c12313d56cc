import { expect, openTab, test } from './support/fixtures';

for (const { path, name } of [
  { path: '/creatures/Anubis', name: 'Anubis' },
  { path: '/skills/AirCanon', name: 'Air Cannon' },
]) {
  test(`the header of ${path} shows the name after scrolling`, async ({ page }) => {
    await page.goto(path);
    const headings = page.getByRole('heading', { name, exact: true });
    await headings.hover();

    await page.mouse.wheel(0, 400);

    await expect(headings).toHaveCount(2);
  });
}

test('pressing the current tab scrolls its list to the top', async ({ page }) => {
  await page.goto('/');
  const firstTile = page.getByText('Lamball', { exact: true });
  await firstTile.hover();
  await page.mouse.wheel(0, 2000);
  await expect(firstTile).not.toBeInViewport();

  await openTab(page, 'Index');

  await expect(firstTile).toBeInViewport();
});

test.describe('in Russian at 320 points', () => {
  test.use({ locale: 'ru', viewport: { width: 320, height: 640 } });

  test('a long tab label is not truncated', async ({ page }) => {
    await page.goto('/about');

    const label = page.getByRole('tab').getByText('Палпедия');

    expect(await label.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
  });
});
