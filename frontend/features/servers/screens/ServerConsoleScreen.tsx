import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import NotFoundScreen from '../../../components/NotFoundScreen';
import type { ScreenProps } from '../../../types/navigation';
import ServerConsole from '../components/ServerConsole';
import { useServersStore } from '../serversStore';

export default function ServerConsoleScreen({ navigation, route }: ScreenProps<'ServerConsole'>) {
  const { t } = useTranslation();
  const { serverId } = route.params;
  const server = useServersStore(({ servers }) => servers.find(({ id }) => id === serverId));
  const isEditable = server !== undefined;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        isEditable && (
          <IconButton
            icon="create-outline"
            label={t('servers.edit')}
            onPress={() => navigation.navigate('ServerForm', { serverId })}
          />
        ),
    });
  }, [isEditable, navigation, serverId, t]);

  return server ? <ServerConsole key={server.id} server={server} /> : <NotFoundScreen />;
}
