import path from 'node:path';

const REPOSITORY_ROOT = path.join(__dirname, '../../..');
const BUNDLED_PACK_DIRECTORY = path.join(REPOSITORY_ROOT, 'frontend/data/bundled');
/** Ignored by git. */
const BUILD_DIRECTORY = path.join(REPOSITORY_ROOT, 'build');

type OutputPaths = { directory: string; zipPath: string };

/** The game's descriptions and icons must never be committed, so they stay out of the app. */
export function getDefaultOutputPaths(version: string, includesMedia: boolean): OutputPaths {
  const packPath = path.join(BUILD_DIRECTORY, `pack-${version}`);
  return includesMedia
    ? { directory: `${packPath}-media`, zipPath: `${packPath}-media.zip` }
    : { directory: BUNDLED_PACK_DIRECTORY, zipPath: `${packPath}.zip` };
}
