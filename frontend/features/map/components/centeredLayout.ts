import type { ViewStyle } from 'react-native';

/** Centres a view on its parent's centre, which is the origin of every camera transform. */
export function getCenteredLayout(width: number, height: number): ViewStyle {
  return {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width,
    height,
    marginLeft: -width / 2,
    marginTop: -height / 2,
  };
}
