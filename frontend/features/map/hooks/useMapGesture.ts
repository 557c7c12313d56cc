import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, useReducedMotion, useSharedValue } from 'react-native-reanimated';

import { panCamera, type Size, zoomCamera } from '../camera';
import type { Point } from '../coordinates';
import type { MapCamera } from './useMapCamera';

const DOUBLE_TAP_ZOOM_FACTOR = 2;
const MAX_TAP_DISTANCE = 24;
/** In points per second. */
const MIN_MOMENTUM_SPEED = 120;
const MOMENTUM_DURATION_MS = 540;
/** A cubic ease-out starts at three times its mean speed, so this matches the finger's speed. */
const MOMENTUM_TRAVEL_SECONDS = MOMENTUM_DURATION_MS / 1000 / 3;

/** Pan, pinch and double tap. They run on the UI thread and cause no render until the map rests. */
export function useMapGesture(
  { liveCamera, moveCamera }: MapCamera,
  { width, height }: Size,
): ComposedGesture {
  const isMotionReduced = useReducedMotion();
  const activeGestureCount = useSharedValue(0);

  function getZoomedCamera(factor: number, focalX: number, focalY: number) {
    'worklet';
    return zoomCamera(liveCamera.get(), factor, { x: focalX - width / 2, y: focalY - height / 2 });
  }

  function startGesture() {
    'worklet';
    cancelAnimation(liveCamera);
    activeGestureCount.set(activeGestureCount.get() + 1);
  }

  function endGesture(velocity: Point) {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() > 0) {
      return;
    }
    if (isMotionReduced || Math.hypot(velocity.x, velocity.y) < MIN_MOMENTUM_SPEED) {
      moveCamera(liveCamera.get(), 0);
      return;
    }
    const translation = {
      x: velocity.x * MOMENTUM_TRAVEL_SECONDS,
      y: velocity.y * MOMENTUM_TRAVEL_SECONDS,
    };
    moveCamera(panCamera(liveCamera.get(), translation), MOMENTUM_DURATION_MS);
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .onStart(startGesture)
    .onChange(({ changeX, changeY }) => {
      liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY }));
    })
    .onEnd(({ velocityX, velocityY }) => endGesture({ x: velocityX, y: velocityY }));

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onStart(startGesture)
    .onChange(({ scaleChange, focalX, focalY }) => {
      liveCamera.set(getZoomedCamera(scaleChange, focalX, focalY));
    })
    .onEnd(() => endGesture({ x: 0, y: 0 }));

  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => moveCamera(getZoomedCamera(DOUBLE_TAP_ZOOM_FACTOR, x, y)));

  return Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch));
}
