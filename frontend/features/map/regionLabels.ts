import { sortBy } from 'es-toolkit';

import type { GameTexts } from '../../data/gameTexts';
import type { Region, WorldMap } from '../../data/schema/map';
import { type Camera, getScreenOffset, type Size } from './camera';
import { getCentimetresPerMapUnit, type Point, projectToMap } from './coordinates';

/** By region `zoomLevel`: the scales, in world centimetres per point, at which its name shows. */
const VISIBLE_SCALES = [
  { min: 800, max: Infinity },
  { min: 0, max: 800 },
  { min: 0, max: 250 },
];

// In points. Text is not measured, so its width is an estimate.
export const MAX_LABEL_WIDTH = 220;
export const LABEL_HEIGHT = 20;
const LABEL_PADDING = 14;
const CHARACTER_WIDTH = 6.4;
const LABEL_GAP = 44;
const PIN_SIZE = { width: 36, height: 32 };
/** A label takes the first of these vertical shifts at which it covers nothing. */
const LABEL_SHIFTS = [0, 14, -14, 28, -28];

const FULL_WIDTH_CHARACTERS = /[\u2E80-\uD7AF\uFF00-\uFF60]/g;

export type RegionLabel = Point & {
  id: string;
  name: string;
  width: number;
  minUnitsPerPoint: number;
  maxUnitsPerPoint: number;
};
export type PlacedLabel = { label: RegionLabel; shiftY: number };

/** `x` and `y` are the centre, in points from the centre of the viewport. */
type Box = Point & Size;

function estimateWidth(name: string): number {
  const columnCount = name.length + (name.match(FULL_WIDTH_CHARACTERS)?.length ?? 0);
  return Math.min(columnCount * CHARACTER_WIDTH + LABEL_PADDING, MAX_LABEL_WIDTH);
}

function areOverlapping(first: Box, second: Box): boolean {
  return (
    2 * Math.abs(first.y - second.y) < first.height + second.height &&
    2 * Math.abs(first.x - second.x) < first.width + second.width
  );
}

function growBox(box: Box, margin: number): Box {
  return { ...box, width: box.width + 2 * margin, height: box.height + 2 * margin };
}

/** Returns the labels of one map in order of priority: larger regions, then shorter names. */
export function createRegionLabels(
  regions: readonly Region[],
  { id: mapId, bounds }: Pick<WorldMap, 'id' | 'bounds'>,
  texts: Pick<GameTexts, 'getName'>,
): RegionLabel[] {
  const centimetresPerUnit = getCentimetresPerMapUnit(bounds);
  const sortedRegions = sortBy(regions, ['zoomLevel', (region) => texts.getName(region).length]);

  return sortedRegions.flatMap((region) => {
    const scales = VISIBLE_SCALES[region.zoomLevel];
    if (region.mapId !== mapId || !scales) {
      return [];
    }
    const name = texts.getName(region);
    return {
      ...projectToMap(bounds, region),
      id: region.id,
      name,
      width: estimateWidth(name),
      minUnitsPerPoint: scales.min / centimetresPerUnit,
      maxUnitsPerPoint: scales.max / centimetresPerUnit,
    };
  });
}

/**
 * Returns the labels that belong to the camera's zoom and fit between the pins and each other,
 * below the `toolbarHeight` points at the top of the viewport.
 */
export function placeRegionLabels(
  labels: readonly RegionLabel[],
  pins: readonly Point[],
  camera: Camera,
  viewport: Size,
  toolbarHeight: number,
): PlacedLabel[] {
  const { unitsPerPoint } = camera;
  function createBox(mapPoint: Point, width: number, height: number): Box {
    const { x, y } = getScreenOffset(camera, mapPoint);
    return { x, y, width, height };
  }
  const viewportBox = createBox(camera, viewport.width, viewport.height);
  const toolbarBox = {
    ...viewportBox,
    y: (toolbarHeight - viewport.height) / 2,
    height: toolbarHeight,
  };
  const pinBoxes = pins.map((pin) => createBox(pin, PIN_SIZE.width, PIN_SIZE.height));
  const occupiedBoxes = [toolbarBox, ...pinBoxes];
  const placedLabels: PlacedLabel[] = [];

  for (const label of labels) {
    const box = createBox(label, label.width, LABEL_HEIGHT);
    const isInZoomRange =
      unitsPerPoint > label.minUnitsPerPoint && unitsPerPoint <= label.maxUnitsPerPoint;
    if (!isInZoomRange || !areOverlapping(box, viewportBox)) {
      continue;
    }
    const shiftY = findFreeShift(box, occupiedBoxes);
    if (shiftY !== undefined) {
      occupiedBoxes.push(growBox({ ...box, y: box.y + shiftY }, LABEL_GAP));
      placedLabels.push({ label, shiftY });
    }
  }
  return placedLabels;
}

function findFreeShift(box: Box, occupiedBoxes: readonly Box[]): number | undefined {
  return LABEL_SHIFTS.find((shiftY) => {
    const shiftedBox = { ...box, y: box.y + shiftY };
    return !occupiedBoxes.some((occupiedBox) => areOverlapping(shiftedBox, occupiedBox));
  });
}
