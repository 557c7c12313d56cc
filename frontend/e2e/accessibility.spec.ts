import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { seedUserData } from './support/sampleUserData';

const SCREEN_PATHS = [
  '/',
  '/creatures/Anubis',
  '/creatures/GYM_ElecPanda',
  '/breeding?mode=parents&creatureId=Anubis',
  '/breeding?mode=child&creatureId=Anubis',
  '/breeding?mode=chain&creatureId=Ganesha',
  '/breed-now',
  '/chains',
  '/roster',
  '/map?encounterId=tower:GrassBoss',
  '/map?creatureId=SheepBall',
  '/tracker',
  '/more',
  '/items',
  '/items/AssaultRifle_Default1',
  '/structures/WorkBench',
  '/technologies',
  '/technologies/HandTorch',
  '/skills',
  '/skills/PARTNERSKILL_Anubis',
  '/bases',
  '/bases/home',
  '/import-save',
  '/bosses',
  '/bosses/tower:GrassBoss',
  '/servers',
  '/server-form',
  '/settings',
  '/account',
  '/about',
];

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`);
}

test.describe.configure({ mode: 'parallel' });

for (const path of SCREEN_PATHS) {
  test(`${path} has no serious accessibility violation in either theme`, async ({ page }) => {
    await seedUserData(page);
    await page.goto(path);
    await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
    await expect(page.getByText('Nothing here')).toBeHidden();

    const lightViolations = await listSeriousViolations(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    const darkViolations = await listSeriousViolations(page);

    expect([...lightViolations, ...darkViolations]).toEqual([]);
  });
}
