import fc from 'fast-check';

import { fitCamera, getScreenOffset, getVisibleBounds, panCamera, zoomCamera } from './camera';

const CAMERA = { x: 4000, y: 4000, unitsPerPoint: 4 };
const VIEWPORT = { width: 400, height: 800 };
const NO_PADDING = { top: 0, bottom: 0, horizontal: 0 };

it('moves the camera against the finger', () => {
  expect(panCamera(CAMERA, { x: 10, y: -20 })).toEqual({ x: 3960, y: 4080, unitsPerPoint: 4 });
});

it('stops at the edges of the map', () => {
  expect(panCamera(CAMERA, { x: 5000, y: -5000 })).toMatchObject({ x: 0, y: 8192 });
});

it('keeps the focal point fixed at any zoom factor', () => {
  const keepsFocalPoint = fc.property(fc.double({ min: 0.01, max: 100, noNaN: true }), (factor) => {
    const zoomedCamera = zoomCamera(CAMERA, factor, { x: 50, y: -100 });

    expect(getScreenOffset(zoomedCamera, { x: 4200, y: 3600 })).toEqual({
      x: expect.closeTo(50),
      y: expect.closeTo(-100),
    });
  });

  fc.assert(keepsFocalPoint, { seed: 1 });
});

it.each([
  [1000, 0.5],
  [0.001, 32],
])('limits a zoom by %d to %d units per point', (factor, expected) => {
  expect(zoomCamera(CAMERA, factor, { x: 0, y: 0 }).unitsPerPoint).toBe(expected);
});

it('fits the dimension that needs more room', () => {
  const bounds = { minX: 1000, maxX: 5000, minY: 2000, maxY: 4000 };

  expect(fitCamera(bounds, VIEWPORT, NO_PADDING)).toEqual({ x: 3000, y: 3000, unitsPerPoint: 10 });
});

it('centres a single point between the controls', () => {
  const bounds = { minX: 3000, maxX: 3000, minY: 3000, maxY: 3000 };

  const camera = fitCamera(bounds, VIEWPORT, { ...NO_PADDING, top: 100, bottom: 300 });

  expect(getScreenOffset(camera, { x: 3000, y: 3000 })).toEqual({ x: 0, y: -100 });
});

it('extends the visible bounds by the overscan', () => {
  const bounds = getVisibleBounds(CAMERA, VIEWPORT, 50);

  expect(bounds).toEqual({ minX: 3000, maxX: 5000, minY: 2200, maxY: 5800 });
});
