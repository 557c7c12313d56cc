import { GameExport } from '../export/GameExport';
import { createTemporaryDirectory } from '../test/temporaryFiles';
import { buildIcons } from './icons';

function createExport(files: Record<string, string>) {
  return new GameExport(createTemporaryDirectory(files));
}

it('stores an image once for all the ids that use it', () => {
  const gameExport = createExport({
    'icons/creatures/Sheep.webp': 'RIFF0000WEBP',
    'icons/items/Hat.webp': 'RIFF1111WEBP',
    'icons/items/Hat_2.webp': 'RIFF1111WEBP',
    'icons/items/Saddle.webp': 'RIFF0000WEBP',
  });

  const icons = buildIcons(gameExport, {
    creatureIds: ['Sheep'],
    itemIds: ['Hat', 'Hat_2', 'Saddle'],
  });

  expect(icons).toEqual([
    {
      dataUri: 'data:image/webp;base64,UklGRjAwMDBXRUJQ',
      creatureIds: ['Sheep'],
      itemIds: ['Saddle'],
    },
    {
      dataUri: 'data:image/webp;base64,UklGRjExMTFXRUJQ',
      creatureIds: [],
      itemIds: ['Hat', 'Hat_2'],
    },
  ]);
});

it('names a missing icon', () => {
  expect(() => buildIcons(createExport({}), { creatureIds: ['Sheep'], itemIds: [] })).toThrow(
    'icons/creatures/Sheep.webp: file not found',
  );
});

it('rejects a file that is not a WebP image', () => {
  const gameExport = createExport({ 'icons/items/Hat.webp': 'GIF89a' });

  expect(() => buildIcons(gameExport, { creatureIds: [], itemIds: ['Hat'] })).toThrow(
    'icons/items/Hat.webp: not a WebP image',
  );
});
