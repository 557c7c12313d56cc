import AppNavigator from './AppNavigator';
import AppProviders from './AppProviders';
import { useAppStartup } from './useAppStartup';
import type { Services } from '../services/services';

type Props = {
  services: Services;
};

export default function App({ services }: Props) {
  const isReady = useAppStartup();

  if (!isReady) {
    return null;
  }
  return (
    <AppProviders services={services}>
      <AppNavigator />
    </AppProviders>
  );
}
