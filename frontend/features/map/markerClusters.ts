import { clamp } from 'es-toolkit';
import Supercluster from 'supercluster';

import type { MarkerType } from '../../constants/game';
import type { Bounds, Marker } from '../../data/schema/map';
import {
  type Camera,
  createCamera,
  getVisibleBounds,
  getZoom,
  MAP_POINTS_AT_ZOOM_0,
  MAX_ZOOM,
  type Size,
} from './camera';
import { MAP_SIZE, type Point, projectToMap } from './coordinates';

/** With the selected marker, which is drawn separately, at most 150 marker views are mounted. */
const MAX_PIN_COUNT = 149;
// In points.
const CLUSTER_RADIUS = 44;
const PIN_OVERSCAN = 60;

type MarkerPin = Point & { kind: 'marker'; key: string; marker: Marker };
export type ClusterPin = Point & {
  kind: 'cluster';
  key: string;
  clusterId: number;
  markerCount: number;
  /** Present when all markers of the cluster have this type. */
  commonType?: MarkerType;
};
/** One view on the map, positioned in map units. */
export type Pin = MarkerPin | ClusterPin;

type PointProperties = { marker: Marker };
type ClusterProperties = Pick<ClusterPin, 'commonType'>;
export type ClusterIndex = Supercluster<PointProperties, ClusterProperties>;
type IndexFeature = ReturnType<ClusterIndex['getClusters']>[number];

// Supercluster applies the Mercator projection to its input. Applying the inverse first makes it
// measure distances in map units.
function convertToDegrees({ x, y }: Point): [longitude: number, latitude: number] {
  const latitudeRadians = Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / MAP_SIZE)));
  return [clamp((x / MAP_SIZE - 0.5) * 360, -180, 180), (latitudeRadians * 180) / Math.PI];
}

function convertFromDegrees([longitude = 0, latitude = 0]: number[]): Point {
  const mercatorY = Math.asinh(Math.tan((latitude * Math.PI) / 180));
  return { x: (longitude / 360 + 0.5) * MAP_SIZE, y: ((1 - mercatorY / Math.PI) / 2) * MAP_SIZE };
}

export function createClusterIndex(worldBounds: Bounds, markers: readonly Marker[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    extent: MAP_POINTS_AT_ZOOM_0,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
    nodeSize: 16,
    map: ({ marker }): ClusterProperties => ({ commonType: marker.type }),
    reduce: (cluster, member) => {
      if (cluster.commonType !== member.commonType) {
        cluster.commonType = undefined;
      }
    },
  });
  return index.load(
    markers.map((marker) => ({
      type: 'Feature',
      properties: { marker },
      geometry: { type: 'Point', coordinates: convertToDegrees(projectToMap(worldBounds, marker)) },
    })),
  );
}

function createPin({ geometry, properties }: IndexFeature): Pin {
  const { x, y } = convertFromDegrees(geometry.coordinates);
  if ('marker' in properties) {
    return { kind: 'marker', key: properties.marker.id, x, y, marker: properties.marker };
  }
  const { cluster_id: clusterId, point_count: markerCount, commonType } = properties;
  return { kind: 'cluster', key: `cluster:${clusterId}`, x, y, clusterId, markerCount, commonType };
}

/** Returns the pins in and just around the viewport. It clusters more coarsely if too many fit. */
export function listVisiblePins(index: ClusterIndex, camera: Camera, viewport: Size): Pin[] {
  const { minX, maxX, minY, maxY } = getVisibleBounds(camera, viewport, PIN_OVERSCAN);
  const southWest = convertToDegrees({ x: minX, y: maxY });
  const northEast = convertToDegrees({ x: maxX, y: minY });

  let zoom = Math.floor(getZoom(camera));
  let features = index.getClusters([...southWest, ...northEast], zoom);
  while (features.length > MAX_PIN_COUNT && zoom > 0) {
    zoom -= 1;
    features = index.getClusters([...southWest, ...northEast], zoom);
  }
  return features.map(createPin);
}

/** Gives `marker` its own pin on top of the others, even if it is clustered or filtered out. */
export function appendMarkerPin(pins: readonly Pin[], worldBounds: Bounds, marker: Marker): Pin[] {
  return [
    ...pins.filter((pin) => pin.key !== marker.id),
    { kind: 'marker', key: marker.id, ...projectToMap(worldBounds, marker), marker },
  ];
}

/** Returns the camera at which `cluster` splits, or undefined if no zoom separates its markers. */
export function findExpansionCamera(
  index: ClusterIndex,
  cluster: ClusterPin,
  camera: Camera,
): Camera | undefined {
  // The pin limit can keep a cluster on screen beyond its own expansion zoom.
  const nextZoom = Math.floor(getZoom(camera)) + 1;
  const zoom = Math.max(index.getClusterExpansionZoom(cluster.clusterId), nextZoom);
  return zoom <= MAX_ZOOM ? createCamera(cluster, zoom) : undefined;
}

export function listClusterMarkers(index: ClusterIndex, cluster: ClusterPin): Marker[] {
  return index.getLeaves(cluster.clusterId, Infinity).map((leaf) => leaf.properties.marker);
}
