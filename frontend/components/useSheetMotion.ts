import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

type SheetMotion = { dragGesture: PanGesture; panelStyle: AnimatedStyle<ViewStyle> };

/** Slides a sheet in on mount, and calls `onDismiss` when it is dragged down far enough. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const offsetY = useSharedValue(height / 2);

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      // The sheet also slides back after a dismissal, because its owner may keep it open.
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
    });
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return { dragGesture, panelStyle };
}
