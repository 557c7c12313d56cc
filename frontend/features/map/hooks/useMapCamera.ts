import { useCallback, useEffect, useRef, useState } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Bounds } from '../../../data/schema/map';
import { type Camera, fitCamera, type Size, type ViewportPadding } from '../camera';

const DEFAULT_DURATION_MS = 320;
const EASING = Easing.out(Easing.cubic);

export type MapCamera = {
  /** Changes every frame, on the UI thread. */
  liveCamera: SharedValue<Camera>;
  /** Changes only when the map comes to rest. React renders from this one. */
  settledCamera: Camera;
  /** Animates and then settles, unless it is interrupted. Callable from either thread. */
  moveCamera: (target: Camera, durationMs?: number) => void;
};

/** Owns the camera, and fits it to `targetBounds` whenever that object changes. */
export function useMapCamera(
  targetBounds: Bounds,
  viewport: Size,
  padding: ViewportPadding,
): MapCamera {
  const [settledCamera, setSettledCamera] = useState(() =>
    fitCamera(targetBounds, viewport, padding),
  );
  const liveCamera = useSharedValue(settledCamera);
  const fittedBounds = useRef(targetBounds);

  const moveCamera = useCallback(
    (target: Camera, durationMs?: number) => {
      'worklet';
      const timing = { duration: durationMs ?? DEFAULT_DURATION_MS, easing: EASING };
      liveCamera.set(
        withTiming(target, timing, (isFinished) => {
          if (isFinished) {
            scheduleOnRN(setSettledCamera, target);
          }
        }),
      );
    },
    [liveCamera],
  );

  useEffect(() => {
    if (targetBounds !== fittedBounds.current) {
      fittedBounds.current = targetBounds;
      moveCamera(fitCamera(targetBounds, viewport, padding));
    }
  }, [targetBounds, viewport, padding, moveCamera]);

  return { liveCamera, settledCamera, moveCamera };
}
