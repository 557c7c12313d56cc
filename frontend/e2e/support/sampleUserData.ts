import type { Page } from '@playwright/test';

const CAUGHT_IDS = ['SheepBall', 'PinkCat', 'ChickenPal', 'Carbunclo', 'CuteMole', 'Suzaku'];

const STATES_BY_STORE = {
  progress: {
    creature: Object.fromEntries(
      CAUGHT_IDS.map((id) => [id, { done: true, count: 2, updatedAt: 0 }]),
    ),
    boss: { 'tower:GrassBoss': { done: true, updatedAt: 0 } },
    tech: { Workbench: { done: true, updatedAt: 0 } },
    item: { Money: { done: true, updatedAt: 0 } },
  },
  bases: {
    worlds: [{ id: 'world', name: 'Solo', createdAt: 0 }],
    bases: [{ id: 'home', worldId: 'world', name: 'Home', order: 0 }],
    assignments: [{ id: 'worker', baseId: 'home', creatureId: 'Carbunclo', qty: 1 }],
  },
  teams: { teams: [{ id: 'team', encounterId: 'tower:GrassBoss', creatureIds: ['CuteMole'] }] },
  roster: {
    individuals: [
      { id: 'lamball', creatureId: 'SheepBall', gender: 'male', passiveIds: ['Legend'] },
    ],
  },
};

/** Starts the app with the stored data of a player who is a few hours into the game. */
export async function seedUserData(page: Page) {
  await page.addInitScript((statesByStore) => {
    for (const [storeName, state] of Object.entries(statesByStore)) {
      localStorage.setItem(`hatchlore.${storeName}`, JSON.stringify({ version: 1, state }));
    }
  }, STATES_BY_STORE);
}
