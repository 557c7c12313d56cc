import StoreSheet from '../features/purchases/components/StoreSheet';
import type { Services } from '../services/services';
import AppNavigator from './AppNavigator';
import AppProviders from './AppProviders';
import BackgroundSync from './BackgroundSync';
import { useAppStartup } from './useAppStartup';

type Props = {
  services: Services;
};

export default function App({ services }: Props) {
  const isReady = useAppStartup(services);

  if (!isReady) {
    return null;
  }
  return (
    <AppProviders services={services}>
      <AppNavigator />
      <StoreSheet />
      <BackgroundSync />
    </AppProviders>
  );
}
