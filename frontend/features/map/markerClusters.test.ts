import fc from 'fast-check';

import { MARKER_TYPES, type MarkerType } from '../../constants/game';
import { bundledPack } from '../../data/bundledPack';
import type { Marker } from '../../data/schema/map';
import { createCamera } from './camera';
import {
  createClusterIndex,
  findExpansionCamera,
  listClusterMarkers,
  listVisiblePins,
} from './markerClusters';
import { getWorldMap, listMarkers } from './markers';

/** One centimetre is one map unit. */
const WORLD_BOUNDS = { minX: -8192, maxX: 0, minY: 0, maxY: 8192 };
const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 4000, y: 1000 };

function createMarker(id: string, mapX: number, type: MarkerType = 'egg'): Marker {
  return { id, type, mapId: 'MainMap', x: -CENTER.y, y: mapX };
}

function queryMarkers(markers: Marker[], zoom: number) {
  const index = createClusterIndex(WORLD_BOUNDS, markers);
  const camera = createCamera(CENTER, zoom);
  const pins = listVisiblePins(index, camera, VIEWPORT);
  return { index, camera, pins, clusters: pins.filter((pin) => pin.kind === 'cluster') };
}

it('merges nearby markers into a cluster between them', () => {
  const { pins } = queryMarkers([createMarker('a', 4000), createMarker('b', 4150)], 1);

  expect(pins).toMatchObject([
    { markerCount: 2, commonType: 'egg', x: expect.closeTo(4075), y: expect.closeTo(1000) },
  ]);
});

it('gives a mixed cluster no common type', () => {
  const { pins } = queryMarkers([createMarker('a', 4000), createMarker('b', 4150, 'chest')], 1);

  expect(pins).toMatchObject([{ markerCount: 2, commonType: undefined }]);
});

it('omits markers outside the viewport', () => {
  const { pins } = queryMarkers([createMarker('near', 4000), createMarker('far', 7000)], 4);

  expect(pins.map((pin) => pin.key)).toEqual(['near']);
});

it('shows both ends of the map in a viewport that is wider than the map', () => {
  const { pins } = queryMarkers([createMarker('west', 10), createMarker('east', 8180)], 0);

  expect(pins.map((pin) => pin.key)).toEqual(['west', 'east']);
});

it('expands a cluster to the first zoom that separates its markers', () => {
  const { index, camera, clusters } = queryMarkers(
    [createMarker('a', 4000), createMarker('b', 4150)],
    1,
  );

  const cameras = clusters.map((cluster) => findExpansionCamera(index, cluster, camera));

  expect(cameras).toMatchObject([{ unitsPerPoint: 2 }]);
});

it('has no expansion for markers at one position', () => {
  const { index, camera, clusters } = queryMarkers(
    [createMarker('a', 4000), createMarker('b', 4000)],
    1,
  );

  const cameras = clusters.map((cluster) => findExpansionCamera(index, cluster, camera));

  expect(cameras).toEqual([undefined]);
});

it('lists every marker of a large cluster', () => {
  const markers = Array.from({ length: 25 }, (_, index) => createMarker(`egg-${index}`, 4000));
  const { index, clusters } = queryMarkers(markers, 6);

  expect(clusters.flatMap((cluster) => listClusterMarkers(index, cluster))).toHaveLength(25);
});

it('returns fewer than 150 pins with every type on, even on a tablet', () => {
  const markers = listMarkers(bundledPack, 'MainMap', MARKER_TYPES);
  const index = createClusterIndex(getWorldMap(bundledPack, 'MainMap').bounds, markers);
  const coordinate = fc.integer({ min: 1500, max: 6500 });

  const staysUnderLimit = fc.property(coordinate, coordinate, fc.nat(6), (x, y, zoom) => {
    const pins = listVisiblePins(index, createCamera({ x, y }, zoom), {
      width: 1024,
      height: 1366,
    });

    expect(pins.length).toBeLessThan(150);
  });

  fc.assert(staysUnderLimit, { seed: 1, numRuns: 300 });
});
