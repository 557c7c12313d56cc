import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActivePack } from '../context/PackContext';
import RouteAd from '../features/ads/components/RouteAd';
import type { StackParamList } from '../types/navigation';
import ErrorBoundary from './ErrorBoundary';

type Props = {
  routeName: keyof StackParamList;
  children: ReactNode;
};

/** Wraps every screen: a crash stays inside it, and a list screen gets its ad. */
export default function ScreenLayout({ routeName, children }: Props) {
  const { pack } = useActivePack();

  return (
    <ErrorBoundary resetKey={pack}>
      <View style={styles.screen}>{children}</View>
      <RouteAd routeName={routeName} />
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
