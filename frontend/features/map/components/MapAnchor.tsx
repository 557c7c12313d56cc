import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { type Camera, getScreenOffset } from '../camera';
import type { Point } from '../coordinates';
import { getCenteredLayout } from './centeredLayout';

type Props = {
  liveCamera: SharedValue<Camera>;
  /** In map units. */
  position: Point;
  width: number;
  height: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Keeps its children centred on a map position, at a constant size. */
export default function MapAnchor({
  liveCamera,
  position: { x, y },
  width,
  height,
  style,
  children,
}: Props) {
  const positionStyle = useAnimatedStyle(() => {
    const offset = getScreenOffset(liveCamera.get(), { x, y });
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }] };
  });

  return (
    <Animated.View style={[getCenteredLayout(width, height), styles.anchor, style, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { alignItems: 'center', justifyContent: 'center' },
});
