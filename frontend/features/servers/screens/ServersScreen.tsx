import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ScrollContent from '../../../components/ScrollContent';
import type { ScreenProps } from '../../../types/navigation';
import ServerRow from '../components/ServerRow';
import SetupStepsCard from '../components/SetupStepsCard';
import { useServersStore } from '../serversStore';

export default function ServersScreen({ navigation }: ScreenProps<'Servers'>) {
  const { t } = useTranslation();
  const servers = useServersStore((state) => state.servers);
  const addButton = (
    <Button icon="add" label={t('servers.add')} onPress={() => navigation.navigate('ServerForm')} />
  );

  if (servers.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="server"
          tone="Water"
          title={t('servers.empty.title')}
          message={t('servers.empty.message')}
        >
          {addButton}
        </EmptyState>
        <SetupStepsCard />
      </ScrollContent>
    );
  }

  return (
    <ScrollContent>
      {servers.map((server) => (
        <ServerRow key={server.id} server={server} />
      ))}
      {addButton}
    </ScrollContent>
  );
}
