import { existsSync, readdirSync, realpathSync, statSync } from 'node:fs';
import path from 'node:path';

const LEVEL_FILE_NAME = 'Level.sav';

export type WorldDirectory = {
  directoryPath: string;
  levelFilePath: string;
  metaFilePath: string | undefined;
  playersDirectoryPath: string | undefined;
};

/** Ignores case, because a save that was copied from Windows may not have kept it. */
function findEntryPath(directoryPath: string | undefined, name: string): string | undefined {
  if (directoryPath === undefined) {
    return undefined;
  }
  const entryName = readdirSync(directoryPath).find(
    (candidate) => candidate.toLowerCase() === name.toLowerCase(),
  );
  return entryName && path.join(directoryPath, entryName);
}

function resolveDirectoryPath(inputPath: string): string {
  if (!existsSync(inputPath)) {
    throw new Error(`${inputPath}: no such directory`);
  }
  if (statSync(inputPath).isDirectory()) {
    return realpathSync(inputPath);
  }
  if (path.basename(inputPath).toLowerCase() !== LEVEL_FILE_NAME.toLowerCase()) {
    throw new Error(`${inputPath}: expected a world directory or its ${LEVEL_FILE_NAME}`);
  }
  return realpathSync(path.dirname(inputPath));
}

/** `inputPath` is a world directory or the `Level.sav` in it. */
export function locateWorld(inputPath: string): WorldDirectory {
  const directoryPath = resolveDirectoryPath(inputPath);
  const levelFilePath = findEntryPath(directoryPath, LEVEL_FILE_NAME);
  if (levelFilePath === undefined) {
    throw new Error(`${directoryPath}: not a world directory: ${LEVEL_FILE_NAME} is missing`);
  }
  return {
    directoryPath,
    levelFilePath,
    metaFilePath: findEntryPath(directoryPath, 'LevelMeta.sav'),
    playersDirectoryPath: findEntryPath(directoryPath, 'Players'),
  };
}

export function findPlayerFilePath(world: WorldDirectory, uid: string): string | undefined {
  return findEntryPath(world.playersDirectoryPath, `${uid}.sav`);
}

export function findDimensionalStoragePath(world: WorldDirectory, uid: string): string | undefined {
  return findEntryPath(world.playersDirectoryPath, `${uid}_dps.sav`);
}
