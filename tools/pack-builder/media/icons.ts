import type { PackTables } from '@hatchlore/frontend/data/schema/pack';
import { groupBy, union } from 'es-toolkit';

import { ExportError } from '../export/ExportError';
import type { GameExport } from '../export/GameExport';

type IconIds = { creatureIds: string[]; itemIds: string[] };

const WEBP_HEADER = /^RIFF[^]{4}WEBP/;

function readDataUri(gameExport: GameExport, filePath: string): string {
  const bytes = gameExport.readBytes(filePath);
  if (!WEBP_HEADER.test(bytes.toString('latin1'))) {
    throw new ExportError(filePath, 'not a WebP image');
  }
  return `data:image/webp;base64,${bytes.toString('base64')}`;
}

/** Builds one record per distinct image, listing every id that uses it. */
export function buildIcons(
  gameExport: GameExport,
  { creatureIds, itemIds }: IconIds,
): PackTables['icons'] {
  const creatureIdsByUri = groupBy(creatureIds, (id) =>
    readDataUri(gameExport, `icons/creatures/${id}.webp`),
  );
  const itemIdsByUri = groupBy(itemIds, (id) => readDataUri(gameExport, `icons/items/${id}.webp`));

  return union(Object.keys(creatureIdsByUri), Object.keys(itemIdsByUri)).map((dataUri) => ({
    dataUri,
    creatureIds: creatureIdsByUri[dataUri] ?? [],
    itemIds: itemIdsByUri[dataUri] ?? [],
  }));
}
