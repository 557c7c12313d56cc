import fc from 'fast-check';

import { resetStores } from '../../test/resettableZustand';
import { useBasesStore } from '../bases/basesStore';
import { useTeamsStore } from '../boss-team/teamsStore';
import { useSavedChainStore } from '../breeding/savedChainStore';
import { setCatchCount, setDone, useProgressStore } from '../progress/progressStore';
import { useRosterStore } from '../roster/rosterStore';
import { useServersStore } from '../servers/serversStore';
import { usePlayerLevelStore } from '../technology/playerLevelStore';
import { parseBackup, serializeBackup } from './backupFile';
import { BACKUP_STORES, restoreBackup } from './backupStores';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const USER_DATA_STORES = [
  useProgressStore,
  usePlayerLevelStore,
  useBasesStore,
  useTeamsStore,
  useSavedChainStore,
  useRosterStore,
  useServersStore,
];

// The random ids are not in the pack, so they stand for hidden records.
const idArbitrary = fc.oneof(
  fc.constantFrom('SheepBall', 'Anubis'),
  fc.stringMatching(/^[A-Z]\w{3,20}$/),
);
const userDataArbitrary = fc.record({
  creatureId: idArbitrary,
  doneIds: fc.array(idArbitrary),
  count: fc.integer({ min: 1, max: 80 }),
  text: fc.string({ unit: 'grapheme' }),
});

function assignToBase(creatureId: string, qty: number, name = 'Home') {
  useBasesStore.setState({
    worlds: [{ id: 'world', name, createdAt: 1 }],
    bases: [{ id: 'base', worldId: 'world', name, order: 0 }],
    assignments: [{ id: 'assignment', baseId: 'base', creatureId, qty }],
  });
}

function fillStores({
  creatureId,
  doneIds,
  count,
  text,
}: {
  creatureId: string;
  doneIds: string[];
  count: number;
  text: string;
}) {
  setCatchCount(creatureId, count);
  setDone('boss', doneIds, true);
  setDone('tech', doneIds, false);
  setDone('item', doneIds, true);
  assignToBase(creatureId, count, text);
  usePlayerLevelStore.setState({ level: count });
  useTeamsStore.setState({ teams: [{ id: 'team', encounterId: text, creatureIds: [creatureId] }] });
  useRosterStore.setState({
    individuals: [
      {
        id: 'individual',
        creatureId,
        gender: 'female',
        passiveIds: doneIds.slice(0, 4),
        ivs: { hp: count },
      },
    ],
  });
  const steps = doneIds.map((id) => ({ parentA: id, parentB: id, child: creatureId }));
  useSavedChainStore.setState({
    chains: [
      { id: 'chain', kind: 'species', targetId: creatureId, isCaughtOnly: true, steps, note: text },
    ],
  });
  useServersStore.setState({
    servers: [
      {
        id: 'server',
        name: text,
        host: 'game.example.com',
        port: count,
        useTls: true,
        passwordRef: 'server-password.1',
        bannedPlayers: [],
      },
    ],
  });
}

async function moveToFreshInstallation() {
  const fileText = serializeBackup(BACKUP_STORES);
  resetStores();
  const result = parseBackup(fileText, BACKUP_STORES);
  if (!result.success) {
    throw new Error(`parseBackup failed with reason "${result.reason}"`);
  }
  await restoreBackup(result.updates);
}

it('loses nothing in an export and import, hidden ids included', async () => {
  await fc.assert(
    fc.asyncProperty(userDataArbitrary, async (userData) => {
      fillStores(userData);
      const expectedStates = USER_DATA_STORES.map((store) => store.getState());

      await moveToFreshInstallation();

      expect(USER_DATA_STORES.map((store) => store.getState())).toEqual(expectedStates);
    }),
    { seed: 1, numRuns: 50 },
  );
});

it('raises a catch count that is below the number assigned in the file', async () => {
  setCatchCount('SheepBall', 1);
  assignToBase('SheepBall', 3);

  await moveToFreshInstallation();

  expect(useProgressStore.getState().creature.SheepBall?.count).toBe(3);
});
