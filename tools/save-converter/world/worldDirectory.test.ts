import { renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { convertWorld } from '../convertWorld';
import { registerTemporaryDirectory } from '../test/temporaryDirectory';
import { TWO_GUILD_WORLD, writeWorld } from '../test/writeWorld';
import { locateWorld } from './worldDirectory';

const worldPath = path.join(registerTemporaryDirectory(), 'My world');
const levelPath = path.join(worldPath, 'Level.sav');

beforeEach(() => writeWorld(worldPath, TWO_GUILD_WORLD));

it('accepts the path of Level.sav for its directory', () => {
  expect(locateWorld(levelPath).directoryPath).toBe(worldPath);
});

it('ignores the case of file names', () => {
  renameSync(levelPath, path.join(worldPath, 'level.SAV'));

  expect(path.basename(locateWorld(worldPath).levelFilePath)).toBe('level.SAV');
});

it('rejects a directory without Level.sav', () => {
  expect(() => locateWorld(path.dirname(worldPath))).toThrow('Level.sav is missing');
});

it('names the world after its directory when LevelMeta.sav is missing', async () => {
  rmSync(path.join(worldPath, 'LevelMeta.sav'));

  const { world } = await convertWorld(locateWorld(worldPath), {});

  expect(world.name).toBe('My world');
});

it('outputs only bases for a player whose file is missing', async () => {
  rmSync(path.join(worldPath, 'Players'), { recursive: true });

  const { world } = await convertWorld(locateWorld(worldPath), { player: 'Ash' });

  expect(world).toEqual({
    name: 'Test world',
    bases: [{ name: 'Base 1', creatures: ['SheepBall'] }],
  });
});
