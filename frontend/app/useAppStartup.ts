import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { restoreSession } from '../features/account/sessionStore';
import { restoreInstalledPack } from '../features/data-update/activePackStore';
import type { Services } from '../services/services';
import { hydrateStores } from '../storage/persistedStore';

SplashScreen.preventAutoHideAsync();

async function loadStoredData({ secureStorage, packStorage }: Services): Promise<void> {
  await Promise.all([hydrateStores(), restoreSession(secureStorage)]);
  await restoreInstalledPack(packStorage);
}

/** Loads fonts and stored data behind the splash screen, and returns whether both are done. */
export function useAppStartup(services: Services): boolean {
  const [areFontsLoaded, fontError] = useFonts({
    Nunito_600SemiBold,
    Nunito_800ExtraBold,
    ...Ionicons.font,
  });
  const [isDataLoaded, setIsDataLoaded] = useState(false);
  // After a font error the system font takes over, which is better than a splash screen forever.
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    loadStoredData(services).then(() => setIsDataLoaded(true));
  }, [services]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady;
}
