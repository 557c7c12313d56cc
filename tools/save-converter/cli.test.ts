import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parseSaveSummary } from '@hatchlore/frontend/features/bases/saveSummary';

import { registerTemporaryDirectory } from './test/temporaryDirectory';
import { TWO_GUILD_WORLD, writeWorld } from './test/writeWorld';

const workingDirectory = registerTemporaryDirectory();
const worldPath = path.join(workingDirectory, 'world');
const levelPath = path.join(worldPath, 'Level.sav');

/** Runs the converter as npm would when it is called in `workingDirectory`. */
function runConverter(...commandArguments: string[]) {
  return spawnSync(
    process.execPath,
    ['--require', 'tsx/cjs', path.join(__dirname, 'cli.ts'), ...commandArguments],
    { encoding: 'utf8', env: { ...process.env, INIT_CWD: workingDirectory } },
  );
}

beforeEach(() => writeWorld(worldPath, { ...TWO_GUILD_WORLD, levelTag: 'PlM1' }));

it('converts an Oodle save to a summary that the app accepts', () => {
  runConverter('world', '--output', 'summary.json', '--player', 'Ash', '--name', 'Family');

  const result = parseSaveSummary(
    readFileSync(path.join(workingDirectory, 'summary.json'), 'utf8'),
  );

  const world = {
    name: 'Family',
    bases: [{ name: 'Base 1', creatures: ['SheepBall'] }],
    individuals: [{ creatureId: 'SheepBall' }, { creatureId: 'PinkCat' }],
  };
  expect(result).toMatchObject({ success: true, summary: { worlds: [world] } });
});

it('lists the players when there are several', () => {
  const { stdout } = runConverter('world', '--output', 'summary.json');

  expect(stdout).toContain('  "Ash" (level 1)\n  "Émile" (level 1)');
});

it('reports a missing player file', () => {
  rmSync(path.join(worldPath, 'Players/B1000000000000000000000000000000.sav'));

  const { stderr } = runConverter('world', '--output', 'summary.json');

  expect(stderr).toContain('Players/B1000000000000000000000000000000.sav is missing');
});

it('fails on a truncated file with one line, exit code 1 and no output file', () => {
  truncateSync(levelPath, 100);

  const { status, stderr } = runConverter('world', '--output', 'summary.json');

  expect(stderr).toMatch(/^save:convert: .*Level\.sav: truncated or corrupt: .*\n$/);
  expect(status).toBe(1);
  expect(readdirSync(workingDirectory)).toEqual(['world']);
});

it('reports a corrupt Oodle stream', () => {
  writeFileSync(levelPath, readFileSync(levelPath).fill(0xff, 12));

  const { stderr } = runConverter('world', '--output', 'summary.json');

  expect(stderr).toBe(`save:convert: ${levelPath}: corrupt Oodle stream\n`);
});

it('refuses to write into the save', () => {
  const { stderr } = runConverter('world', '--output', 'world/Players/summary.json');

  expect(stderr).toContain('must be outside the world directory');
});

it('prints the usage when --output is missing', () => {
  expect(runConverter('world').stderr).toContain('usage: npm run save:convert');
});
