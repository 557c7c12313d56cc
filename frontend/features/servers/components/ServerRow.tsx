import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import IconWell from '../../../components/IconWell';
import ListRow from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Server } from '../server';
import { formatAddress, formatOrigin } from '../serverAddress';

type Props = {
  server: Server;
};

export default function ServerRow({ server }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ListRow
      variant="card"
      leading={<IconWell icon="server" tone="Water" />}
      title={server.name}
      subtitle={server.useTls ? formatOrigin(server) : formatAddress(server)}
      onPress={() => navigation.navigate('ServerConsole', { serverId: server.id })}
      controls={
        <IconButton
          icon="create-outline"
          label={t('servers.editNamed', { name: server.name })}
          onPress={() => navigation.navigate('ServerForm', { serverId: server.id })}
        />
      }
    />
  );
}
