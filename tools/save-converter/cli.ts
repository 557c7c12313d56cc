import path from 'node:path';
import { parseArgs } from 'node:util';

import { sumBy } from 'es-toolkit';

import { type Conversion, convertWorld } from './convertWorld';
import { formatPlayer } from './playerSelection';
import { validateOutputPath, writeSummaryFile } from './summaryFile';
import { locateWorld } from './world/worldDirectory';

const USAGE =
  'usage: npm run save:convert -- WORLD_DIRECTORY --output FILE [--player NAME] [--name WORLD_NAME] [--skip-dimensional-storage]';

/** npm runs a script in the project root, and records the caller's directory in INIT_CWD. */
function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

function printReport({ world, selectablePlayers, warnings }: Conversion, outputPath: string): void {
  const counts = {
    bases: world.bases.length,
    'base workers': sumBy(world.bases, ({ creatures }) => creatures.length),
    individuals: world.individuals?.length,
    'captured species': world.capturedSpecies?.length,
    'beaten bosses': world.beatenBosses?.length,
    technologies: world.technologies?.length,
  };
  console.log(`Wrote world ${JSON.stringify(world.name)} to ${outputPath}`);
  for (const [label, count] of Object.entries(counts)) {
    if (count !== undefined) {
      console.log(`${String(count).padStart(7)} ${label}`);
    }
  }
  if (selectablePlayers.length > 0) {
    console.log('To add individuals and progress, pass --player with one of these names:');
    selectablePlayers.forEach((player) => console.log(`  ${formatPlayer(player)}`));
  }
  warnings.forEach((warning) => console.warn(`save:convert: warning: ${warning}`));
}

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: 'string' },
      player: { type: 'string' },
      name: { type: 'string' },
      'skip-dimensional-storage': { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const [worldPath] = positionals;
  if (worldPath === undefined || positionals.length > 1 || values.output === undefined) {
    throw new Error(USAGE);
  }
  const directory = locateWorld(resolveArgumentPath(worldPath));
  const outputPath = resolveArgumentPath(values.output);
  validateOutputPath(outputPath, directory.directoryPath);

  const conversion = await convertWorld(directory, {
    player: values.player,
    worldName: values.name,
    skipDimensionalStorage: values['skip-dimensional-storage'],
  });
  writeSummaryFile(outputPath, { worlds: [conversion.world] });
  printReport(conversion, outputPath);
}

runCommand().catch((error: Error) => {
  console.error(`save:convert: ${error.message}`);
  process.exitCode = 1;
});
