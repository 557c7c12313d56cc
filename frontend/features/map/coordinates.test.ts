import { bundledPack } from '../../data/bundledPack';
import { findBounds, findGameCoordinates, projectToMap } from './coordinates';
import { getWorldMap } from './markers';

it.each([
  ['Anubis', 'MainMap', -167230, 96430, 4641.2, 2921.2],
  ['Frostallion', 'MainMap', 109790, -5880, 4062.8, 1354.8],
  ['Faleris Aqua', 'MainMap', -867560, -441338, 1600.5, 6881.1],
  ['Sealed Sanctum', 'Tree', 495634.2, -756824.4, 1470.9, 4638.0],
  ['Rotmist Root', 'Tree', 630703.1, -612728.6, 4924.6, 1400.8],
] as const)('projects %s onto %s', (_, mapId, x, y, expectedX, expectedY) => {
  const mapPoint = projectToMap(getWorldMap(bundledPack, mapId).bounds, { x, y });

  expect(mapPoint).toEqual({ x: expect.closeTo(expectedX, 1), y: expect.closeTo(expectedY, 1) });
});

it.each([
  ['Anubis', -167230, 96430, { x: -134, y: -94 }],
  ['Frostallion', 109790, -5880, { x: -357, y: 509 }],
  ['Faleris Aqua', -867560, -441338, { x: -1306, y: -1620 }],
])('gives the in-game coordinates of %s', (_, x, y, expected) => {
  expect(findGameCoordinates({ mapId: 'MainMap', x, y })).toEqual(expected);
});

it('has no in-game coordinates for the World Tree', () => {
  expect(findGameCoordinates({ mapId: 'Tree', x: 495634, y: -756824 })).toBeUndefined();
});

it('bounds a set of points', () => {
  const bounds = findBounds([
    { x: 5, y: 40 },
    { x: 30, y: 10 },
  ]);

  expect(bounds).toEqual({ minX: 5, maxX: 30, minY: 10, maxY: 40 });
});
