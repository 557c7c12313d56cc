import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import { useServerAction } from '../hooks/useServerAction';
import type { Server } from '../server';
import BroadcastSheet from './BroadcastSheet';
import ShutdownSheet from './ShutdownSheet';
import UnbanSheet from './UnbanSheet';

type Props = {
  server: Server;
  isDisabled: boolean;
};

export default function ConsoleActions({ server, isDisabled }: Props) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'broadcast' | 'unban' | 'shutdown'>();
  const saveAction = useServerAction(server, 'save');

  function closeSheet() {
    setOpenSheet(undefined);
  }

  function saveWorld() {
    saveAction.runAction({
      sendRequest: (client) => client.saveWorld(),
      successMessage: t('servers.save.done'),
    });
  }

  return (
    <>
      <ButtonRow>
        <Button
          icon="megaphone"
          label={t('servers.broadcast.action')}
          isDisabled={isDisabled}
          onPress={() => setOpenSheet('broadcast')}
        />
        <Button
          variant="secondary"
          icon="save"
          label={t('servers.save.action')}
          isDisabled={isDisabled}
          isLoading={saveAction.isPending}
          onPress={saveWorld}
        />
        <Button
          variant="secondary"
          icon="person-add"
          label={t('servers.unban.title')}
          isDisabled={isDisabled}
          onPress={() => setOpenSheet('unban')}
        />
        <Button
          variant="danger"
          icon="power"
          label={t('servers.shutdown.action')}
          isDisabled={isDisabled}
          onPress={() => setOpenSheet('shutdown')}
        />
      </ButtonRow>
      {openSheet === 'broadcast' && <BroadcastSheet server={server} onClose={closeSheet} />}
      {openSheet === 'unban' && <UnbanSheet server={server} onClose={closeSheet} />}
      {openSheet === 'shutdown' && <ShutdownSheet server={server} onClose={closeSheet} />}
    </>
  );
}
