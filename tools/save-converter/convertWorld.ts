import path from 'node:path';

import type { SummaryWorld } from '@hatchlore/frontend/features/bases/saveSummary';
import { MAX_ROSTER_SIZE } from '@hatchlore/frontend/features/roster/individual';

import { formatPlayer, selectPlayer } from './playerSelection';
import { sanitizeName } from './summary/names';
import { type PlayerFields, summarizeBases, summarizePlayer } from './summary/summaryFields';
import {
  type Base,
  type Level,
  type Player,
  readLevelFile,
  readWorldName,
} from './world/levelFile';
import { readDimensionalStorageFile, readPlayerFile } from './world/playerFile';
import {
  findDimensionalStoragePath,
  findPlayerFilePath,
  type WorldDirectory,
} from './world/worldDirectory';

/** The game names a world's directory after its guid. */
const WORLD_GUID_PATTERN = /^[0-9A-F]{32}$/i;

export type ConversionOptions = {
  /** A name or uid. Only the bases of this player's guild are converted. */
  player?: string;
  worldName?: string;
  skipDimensionalStorage?: boolean;
};

export type Conversion = {
  world: SummaryWorld;
  /** The players to choose from. Empty once a player is selected. */
  selectablePlayers: Player[];
  warnings: string[];
};

function getGuildBases(level: Level, player: Player): Base[] {
  return level.bases.filter(({ guildId }) => guildId === player.guildId);
}

async function readPlayerFields(
  directory: WorldDirectory,
  level: Level,
  player: Player,
  options: ConversionOptions,
): Promise<PlayerFields> {
  const playerFilePath = findPlayerFilePath(directory, player.uid);
  if (playerFilePath === undefined) {
    return {};
  }
  const playerData = await readPlayerFile(playerFilePath);
  const containerIds = new Set<string | undefined>([
    ...playerData.containerIds,
    ...getGuildBases(level, player).map(({ workerContainerId }) => workerContainerId),
  ]);
  const levelCharacters = level.characters.filter(({ containerId }) =>
    containerIds.has(containerId),
  );

  const storagePath = findDimensionalStoragePath(directory, player.uid);
  const shouldReadStorage = storagePath !== undefined && !options.skipDimensionalStorage;
  const storedCharacters = shouldReadStorage ? await readDimensionalStorageFile(storagePath) : [];
  return summarizePlayer(playerData, [...levelCharacters, ...storedCharacters]);
}

async function readWorldIdentity(
  { directoryPath, metaFilePath }: WorldDirectory,
  options: ConversionOptions,
): Promise<Pick<SummaryWorld, 'name' | 'saveId'>> {
  const directoryName = path.basename(directoryPath);
  const name = options.worldName ?? (metaFilePath && (await readWorldName(metaFilePath)));
  return {
    name: sanitizeName(name ?? '') || directoryName,
    saveId: WORLD_GUID_PATTERN.test(directoryName) ? directoryName.toUpperCase() : undefined,
  };
}

function collectWarnings(directory: WorldDirectory, level: Level, world: SummaryWorld): string[] {
  const warnings = level.players
    .filter(({ uid }) => findPlayerFilePath(directory, uid) === undefined)
    .map(
      (player) =>
        `Players/${player.uid}.sav is missing, so ${formatPlayer(player)} has no individuals or progress`,
    );
  if (directory.metaFilePath === undefined) {
    warnings.push(`LevelMeta.sav is missing, so the world is named ${JSON.stringify(world.name)}`);
  }
  if (world.individuals && world.individuals.length > MAX_ROSTER_SIZE) {
    warnings.push(
      `the app imports at most ${MAX_ROSTER_SIZE} individuals; pass --skip-dimensional-storage`,
    );
  }
  return warnings;
}

export async function convertWorld(
  directory: WorldDirectory,
  options: ConversionOptions,
): Promise<Conversion> {
  const level = await readLevelFile(directory.levelFilePath);
  const player = selectPlayer(level.players, options.player);
  const bases = player && options.player !== undefined ? getGuildBases(level, player) : level.bases;
  const world = {
    ...(await readWorldIdentity(directory, options)),
    bases: summarizeBases(bases, level.characters),
    ...(player && (await readPlayerFields(directory, level, player, options))),
  };
  return {
    world,
    selectablePlayers: player ? [] : level.players,
    warnings: collectWarnings(directory, level, world),
  };
}
