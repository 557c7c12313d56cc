import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import LoadingState from '../../../components/LoadingState';
import OfflineBanner from '../../../components/OfflineBanner';
import ScrollContent from '../../../components/ScrollContent';
import { useTheme } from '../../../context/ThemeContext';
import { useServerStatus } from '../hooks/useServerStatus';
import type { Server } from '../server';
import { isPasswordFailure } from '../serverConnection';
import ConsoleActions from './ConsoleActions';
import ConsoleFailureView from './ConsoleFailureView';
import ConsoleHero from './ConsoleHero';
import MetricsCard from './MetricsCard';
import PlayersCard from './PlayersCard';

type Props = {
  server: Server;
};

export default function ServerConsole({ server }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, updatedAt, failure, isOffline, isRefreshing, refreshStatus } =
    useServerStatus(server);
  const isDisconnected = isOffline || failure !== undefined;
  const areActionsDisabled = isOffline || isPasswordFailure(failure);

  return (
    <ScrollContent
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshStatus}
          tintColor={colors.textMuted}
          colors={[colors.onPrimary]}
          progressBackgroundColor={colors.primary}
        />
      }
    >
      <ConsoleHero
        server={server}
        info={status?.info}
        updatedAt={updatedAt}
        isDisconnected={isDisconnected}
      />
      {isOffline && <OfflineBanner />}
      {failure && !isOffline && (
        <ConsoleFailureView
          server={server}
          failure={failure}
          isCompact={status !== undefined}
          isRetrying={isRefreshing}
          onRetry={refreshStatus}
        />
      )}
      {!status && !isDisconnected && <LoadingState message={t('servers.console.connecting')} />}
      {status && (
        <>
          <MetricsCard info={status.info} metrics={status.metrics} />
          <ConsoleActions server={server} isDisabled={areActionsDisabled} />
          <PlayersCard
            server={server}
            players={status.players}
            maxPlayerCount={status.metrics.maxplayernum}
            isDisabled={areActionsDisabled}
          />
        </>
      )}
    </ScrollContent>
  );
}
