import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { hydrateStores } from '../storage/persistedStore';

SplashScreen.preventAutoHideAsync();

/** Loads fonts and user data behind the splash screen, and returns whether both are done. */
export function useAppStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts({
    Nunito_600SemiBold,
    Nunito_800ExtraBold,
    ...Ionicons.font,
  });
  const [areStoresHydrated, setAreStoresHydrated] = useState(false);
  // After a font error the system font takes over, which is better than a splash screen forever.
  const isReady = areStoresHydrated && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    hydrateStores().then(() => setAreStoresHydrated(true));
  }, []);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady;
}
