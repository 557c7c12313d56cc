import { useTranslation } from 'react-i18next';

import type { ServerInfo } from '../../../api/gameServerSchemas';
import Badge from '../../../components/Badge';
import DetailHero from '../../../components/DetailHero';
import IconWell from '../../../components/IconWell';
import type { Server } from '../server';
import { formatAddress } from '../serverAddress';

const PORTRAIT_SIZE = 80;

type Props = {
  server: Server;
  /** Undefined until the server has replied once. */
  info: ServerInfo | undefined;
  updatedAt: number;
  isDisconnected: boolean;
};

export default function ConsoleHero({ server, info, updatedAt, isDisconnected }: Props) {
  const { t, i18n } = useTranslation();
  const isOnline = info !== undefined && !isDisconnected;
  const isStale = info !== undefined && isDisconnected;

  function formatUpdateTime() {
    return new Date(updatedAt).toLocaleTimeString(i18n.language, {
      hour: 'numeric',
      minute: '2-digit',
    });
  }

  return (
    <DetailHero
      tone={isOnline ? 'Water' : 'Normal'}
      portrait={<IconWell icon="server" tone="plain" size={PORTRAIT_SIZE} />}
      overline={formatAddress(server)}
      title={server.name}
    >
      {isOnline && (
        <>
          <Badge tone="success" icon="checkmark-circle" label={t('servers.console.online')} />
          <Badge tone="plain" label={info.version} />
        </>
      )}
      {isStale && (
        <Badge
          tone="warning"
          icon="time"
          label={t('servers.console.stale', { time: formatUpdateTime() })}
        />
      )}
      {!info && <Badge tone="plain" icon="unlink" label={t('servers.console.notConnected')} />}
    </DetailHero>
  );
}
