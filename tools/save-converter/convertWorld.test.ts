import path from 'node:path';

import { type ConversionOptions, convertWorld } from './convertWorld';
import type { CharacterFixture } from './test/encodeLevel';
import { registerTemporaryDirectory } from './test/temporaryDirectory';
import {
  FIRST_BASE,
  FIRST_PLAYER,
  SECOND_BASE,
  SECOND_PLAYER,
  TWO_GUILD_WORLD,
  type WorldFixture,
  writeWorld,
} from './test/writeWorld';
import { locateWorld } from './world/worldDirectory';

const FIRST_PLAYER_UID = 'A1000000000000000000000000000000';

const worldPath = registerTemporaryDirectory();

function convertFixture(fixture: WorldFixture, options: ConversionOptions = {}) {
  writeWorld(worldPath, fixture);
  return convertWorld(locateWorld(worldPath), options);
}

async function convertIndividual(fields: Partial<CharacterFixture>) {
  const characters = [{ characterId: 'SheepBall', containerId: FIRST_PLAYER.boxId, ...fields }];
  const { world } = await convertFixture({ players: [FIRST_PLAYER], characters });
  return world.individuals?.[0];
}

describe('world', () => {
  it('has every base and no player data when there are several players', async () => {
    const { world } = await convertFixture(TWO_GUILD_WORLD);

    expect(world).toEqual({
      name: 'Test world',
      bases: [
        { name: 'Base 1', creatures: ['SheepBall'] },
        { name: 'Base 2', creatures: ['Anubis'] },
      ],
    });
  });

  it('reads a level that is compressed twice', async () => {
    const { world } = await convertFixture({ ...TWO_GUILD_WORLD, levelTag: 'PlZ2' });

    expect(world.bases).toHaveLength(2);
  });

  it('keeps the name that a player gave a base', async () => {
    const { world } = await convertFixture({ bases: [{ ...FIRST_BASE, name: '鉱山' }] });

    expect(world.bases).toEqual([{ name: '鉱山', creatures: [] }]);
  });

  it('passes the id of a human worker through', async () => {
    const characters = [{ characterId: 'BOSS_Ninja', containerId: FIRST_BASE.workerContainerId }];

    const { world } = await convertFixture({ bases: [FIRST_BASE], characters });

    expect(world.bases[0]?.creatures).toEqual(['BOSS_Ninja']);
  });

  it('removes an unpaired surrogate from the name', async () => {
    const { world } = await convertFixture({ worldName: '島🥚\ud83e' });

    expect(world.name).toBe('島🥚');
  });

  it('uses a guid directory name as saveId', async () => {
    const guidPath = path.join(worldPath, '0123456789ABCDEF0123456789ABCDEF');
    writeWorld(guidPath, {});

    const { world } = await convertWorld(locateWorld(guidPath), {});

    expect(world.saveId).toBe('0123456789ABCDEF0123456789ABCDEF');
  });
});

describe('player selection', () => {
  it('restricts the bases to the guild, ignoring case and spaces in the name', async () => {
    const { world } = await convertFixture(TWO_GUILD_WORLD, { player: ' émile ' });

    expect(world.bases).toEqual([{ name: 'Base 1', creatures: ['Anubis'] }]);
  });

  it('lists the players when the name is unknown', async () => {
    await expect(convertFixture(TWO_GUILD_WORLD, { player: 'Zed' })).rejects.toThrow(
      'the world has "Ash" (level 1), "Émile" (level 1)',
    );
  });

  it('lists the ids of players who share the name', async () => {
    const players = [FIRST_PLAYER, { ...SECOND_PLAYER, name: 'Ash' }];

    await expect(convertFixture({ players }, { player: 'Ash' })).rejects.toThrow(FIRST_PLAYER_UID);
  });

  it('selects a player by id', async () => {
    const { world } = await convertFixture(TWO_GUILD_WORLD, { player: FIRST_PLAYER_UID });

    expect(world.bases).toEqual([{ name: 'Base 1', creatures: ['SheepBall'] }]);
  });

  it('outputs no player name or id', async () => {
    const { world } = await convertFixture(TWO_GUILD_WORLD, { player: 'Ash' });

    expect(JSON.stringify(world)).not.toMatch(/Ash|Émile|A100|B100/);
  });
});

describe('individuals', () => {
  it('come from the party, the box, the bases of the guild and dimensional storage', async () => {
    const dimensionalStorage = [{ characterId: 'None' }, { characterId: 'IceFox' }];
    const fixture = {
      players: [{ ...FIRST_PLAYER, dimensionalStorage }, SECOND_PLAYER],
      bases: [FIRST_BASE, SECOND_BASE],
      characters: [
        { characterId: 'SheepBall', containerId: FIRST_PLAYER.partyId },
        { characterId: 'PinkCat', containerId: FIRST_PLAYER.boxId },
        { characterId: 'CowPal', containerId: FIRST_BASE.workerContainerId },
        { characterId: 'Anubis', containerId: SECOND_PLAYER.boxId },
        { characterId: 'Anubis', containerId: SECOND_BASE.workerContainerId },
        { characterId: 'Anubis' },
      ],
    };

    const { world } = await convertFixture(fixture, { player: 'Ash' });

    const creatureIds = world.individuals?.map(({ creatureId }) => creatureId);
    expect(creatureIds).toEqual(['SheepBall', 'PinkCat', 'CowPal', 'IceFox']);
  });

  it.each(['byteValues', 'intValues'])('have the level and IVs stored as %s', async (field) => {
    const values = { Level: 12, Talent_HP: 75, Talent_Shot: 54, Talent_Defense: 13 };

    const individual = await convertIndividual({ [field]: values });

    expect(individual).toMatchObject({ level: 12, ivs: { hp: 75, atk: 54, def: 13 } });
  });

  it('have their gender', async () => {
    expect(await convertIndividual({ gender: 'Female' })).toMatchObject({ gender: 'female' });
  });

  it('have default values for omitted properties', async () => {
    expect(await convertIndividual({})).toEqual({
      creatureId: 'SheepBall',
      level: 1,
      ivs: { hp: 0, atk: 0, def: 0 },
      passiveIds: [],
    });
  });

  it.each([
    ['Sheepball', 'SheepBall'],
    ['Boss_Anubis', 'Anubis'],
    ['BOSS_FoxMage_Dark', 'FoxMage_Dark'],
  ])('map the stored id %s to %s', async (characterId, creatureId) => {
    expect(await convertIndividual({ characterId })).toMatchObject({ creatureId });
  });

  it.each(['SalesPerson', 'BOSS_Ninja', 'GYM_ElecPanda'])('exclude %s', async (characterId) => {
    expect(await convertIndividual({ characterId })).toBeUndefined();
  });

  it('have an edited IV clamped to 100', async () => {
    const individual = await convertIndividual({ byteValues: { Talent_HP: 255 } });

    expect(individual?.ivs?.hp).toBe(100);
  });

  it('keep the first four distinct passives that the pack has', async () => {
    const passiveIds = [
      'Modded',
      'rare',
      'Rare',
      'Legend',
      'MoveSpeed_up_1',
      'CraftSpeed_up2',
      'CraftSpeed_up3',
    ];

    const individual = await convertIndividual({ passiveIds });

    expect(individual?.passiveIds).toEqual(['Rare', 'Legend', 'MoveSpeed_up_1', 'CraftSpeed_up2']);
  });

  it('cause a warning above the limit of the app', async () => {
    const dimensionalStorage = Array.from({ length: 9600 }, () => ({ characterId: 'IceFox' }));

    const { warnings } = await convertFixture({
      players: [{ ...FIRST_PLAYER, dimensionalStorage }],
    });

    expect(warnings).toEqual([expect.stringContaining('--skip-dimensional-storage')]);
  });

  it('exclude dimensional storage on request', async () => {
    const players = [{ ...FIRST_PLAYER, dimensionalStorage: [{ characterId: 'IceFox' }] }];

    const { world } = await convertFixture({ players }, { skipDimensionalStorage: true });

    expect(world.individuals).toEqual([]);
  });
});

describe('progress', () => {
  it('has the species with a capture count above 0', async () => {
    const countMaps = { PalCaptureCount: { Sheepball: 3, PinkCat: 0, Human: 2 } };

    const { world } = await convertFixture({ players: [{ ...FIRST_PLAYER, countMaps }] });

    expect(world.capturedSpecies).toEqual(['SheepBall']);
  });

  it('has the technologies that the pack has', async () => {
    const technologyIds = ['Workbench', 'RemovedTechnology'];

    const { world } = await convertFixture({ players: [{ ...FIRST_PLAYER, technologyIds }] });

    expect(world.technologies).toEqual(['Workbench']);
  });

  it('has the encounters whose defeat flag is set', async () => {
    const flagMaps = {
      TowerBossDefeatFlag: { BOSS_BATTLE_NAME_GrassBoss: true, BOSS_BATTLE_NAME_ForestBoss: false },
      NormalBossDefeatFlag: { '81_1_grass_FBOSS_21': true, BOSS_Ninja: true },
    };

    const { world } = await convertFixture({ players: [{ ...FIRST_PLAYER, flagMaps }] });

    expect(world.beatenBosses).toEqual(['BOSS_BATTLE_NAME_GrassBoss', '81_1_grass_FBOSS_21']);
  });

  it('has a tower that only has a defeat count', async () => {
    const countMaps = { TowerBossDefeatCount: { ForestBoss_Hard: 1 } };

    const { world } = await convertFixture({ players: [{ ...FIRST_PLAYER, countMaps }] });

    expect(world.beatenBosses).toEqual(['BOSS_BATTLE_NAME_ForestBoss']);
  });
});
