import type { Region } from '../../data/schema/map';
import type { Point } from './coordinates';
import { createRegionLabels, placeRegionLabels } from './regionLabels';

/** One map unit is 100 cm, and the world origin is the centre of the map. */
const WORLD_BOUNDS = { minX: -409_600, maxX: 409_600, minY: -409_600, maxY: 409_600 };
const CENTER = { x: 4096, y: 4096 };
const TOOLBAR_HEIGHT = 130;

function createRegion(id: string, fields: Partial<Region> = {}): Region {
  return { id, nameKey: id, mapId: 'MainMap', x: 0, y: 0, zoomLevel: 1, ...fields };
}

function placeRegions(regions: Region[], unitsPerPoint: number, pins: Point[] = []) {
  const labels = createRegionLabels(
    regions,
    { id: 'MainMap', bounds: WORLD_BOUNDS },
    { getName: (record) => record.nameKey },
  );
  const camera = { ...CENTER, unitsPerPoint };
  return placeRegionLabels(labels, pins, camera, { width: 400, height: 800 }, TOOLBAR_HEIGHT);
}

it.each([
  [16, ['Island']],
  [4, ['Forest']],
  [1, ['Forest', 'Cave']],
])('at %d units per point names %j', (unitsPerPoint, expectedNames) => {
  const regions = [
    createRegion('Island', { zoomLevel: 0 }),
    createRegion('Forest'),
    createRegion('Cave', { zoomLevel: 2, x: 20_000 }),
  ];

  const placedLabels = placeRegions(regions, unitsPerPoint);

  expect(placedLabels.map(({ label }) => label.name)).toEqual(expectedNames);
});

it('keeps the shorter of two names at one position', () => {
  const placedLabels = placeRegions([createRegion('Ancient Forest'), createRegion('Lake')], 4);

  expect(placedLabels).toMatchObject([{ label: { name: 'Lake' } }]);
});

it('moves a name out from under a pin', () => {
  expect(placeRegions([createRegion('Forest')], 4, [CENTER])).toMatchObject([{ shiftY: 28 }]);
});

it('omits a name that the toolbar would cover', () => {
  // At this zoom, the region is 50 points from the top of the viewport.
  expect(placeRegions([createRegion('Forest', { x: 140_000 })], 4)).toEqual([]);
});

it('omits the regions of another map', () => {
  expect(placeRegions([createRegion('Root', { mapId: 'Tree' })], 4)).toEqual([]);
});
