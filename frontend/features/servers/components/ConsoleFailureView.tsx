import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import type { IconName } from '../../../components/Icon';
import Notice from '../../../components/Notice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Server } from '../server';
import { isLocalHost } from '../serverAddress';
import { type ConsoleFailure, isPasswordFailure } from '../serverConnection';
import SetupStepsCard from './SetupStepsCard';

const APPEARANCES: Record<ConsoleFailure, { icon: IconName; tone: 'warning' | 'danger' }> = {
  missingPassword: { icon: 'key', tone: 'warning' },
  unauthorized: { icon: 'lock-closed', tone: 'danger' },
  unreachable: { icon: 'cloud-offline', tone: 'danger' },
  rejected: { icon: 'hand-left', tone: 'danger' },
  unexpectedReply: { icon: 'help-circle', tone: 'danger' },
};

type Props = {
  server: Server;
  failure: ConsoleFailure;
  /** Shows a notice, which leaves room for stale data under it. */
  isCompact: boolean;
  isRetrying: boolean;
  onRetry: () => void;
};

export default function ConsoleFailureView({
  server,
  failure,
  isCompact,
  isRetrying,
  onRetry,
}: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const Container = isCompact ? Notice : EmptyState;
  const needsPassword = isPasswordFailure(failure);
  const needsSetupHelp = failure === 'unreachable' && !isCompact;

  function editPassword() {
    navigation.navigate('ServerForm', { serverId: server.id, focusedField: 'password' });
  }

  return (
    <>
      <Container
        {...APPEARANCES[failure]}
        title={t(`servers.failures.${failure}.title`)}
        message={t(`servers.failures.${failure}.message`)}
      >
        {needsPassword && (
          <Button
            icon="key"
            label={
              failure === 'unauthorized'
                ? t('servers.failures.editPassword')
                : t('servers.failures.enterPassword')
            }
            onPress={editPassword}
          />
        )}
        {failure !== 'missingPassword' && (
          <Button
            variant={needsPassword || isCompact ? 'secondary' : 'primary'}
            icon="refresh"
            label={t('common.tryAgain')}
            isLoading={isRetrying}
            onPress={onRetry}
          />
        )}
      </Container>
      {failure === 'unauthorized' && !isCompact && (
        <Notice message={t('servers.failures.worldOptionHint')} />
      )}
      {needsSetupHelp && Platform.OS === 'ios' && isLocalHost(server.host) && (
        <Notice message={t('servers.failures.localNetworkHint')} />
      )}
      {needsSetupHelp && <SetupStepsCard />}
    </>
  );
}
