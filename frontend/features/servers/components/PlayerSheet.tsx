import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Player } from '../../../api/gameServerSchemas';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import FormSheet from '../../../components/FormSheet';
import { requestConfirmation } from '../../../components/overlay/overlayStore';
import { createReasonSchema, type MessageValues } from '../actionForms';
import { useServerAction } from '../hooks/useServerAction';
import type { Server } from '../server';
import { getPlayerName } from '../serverLabels';
import { addBanRecord } from '../serversStore';
import CopyableValue from './CopyableValue';
import MessageField from './MessageField';

type Props = {
  server: Server;
  player: Player;
  onClose: () => void;
};

export default function PlayerSheet({ server, player, onClose }: Props) {
  const { t } = useTranslation();
  const { userId, playerId } = player;
  const name = getPlayerName(player);
  const kickAction = useServerAction(server, 'kick');
  const banAction = useServerAction(server, 'ban');
  const isPending = kickAction.isPending || banAction.isPending;
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { message: '' },
    resolver: zodResolver(createReasonSchema(t)),
    mode: 'onChange',
  });

  function kickPlayer({ message }: MessageValues) {
    kickAction.runAction({
      sendRequest: (client) => client.kickPlayer(userId, message),
      successMessage: t('servers.kick.done', { name }),
      onSuccess: onClose,
    });
  }

  async function requestBan({ message }: MessageValues) {
    const isConfirmed = await requestConfirmation({
      title: t('servers.ban.confirmTitle', { name }),
      message: t('servers.ban.confirmMessage'),
      confirmLabel: t('servers.ban.action'),
    });
    if (isConfirmed) {
      banAction.runAction({
        sendRequest: async (client) => {
          await client.banPlayer(userId, message);
          addBanRecord(server.id, { userId, name });
        },
        successMessage: t('servers.ban.done', { name }),
        onSuccess: onClose,
      });
    }
  }

  return (
    <FormSheet
      title={name}
      hasUnsavedChanges={formState.isDirty && !isPending}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="exit-outline"
            label={t('servers.kick.action')}
            isDisabled={isPending}
            isLoading={kickAction.isPending}
            onPress={handleSubmit(kickPlayer)}
          />
          <Button
            variant="danger"
            icon="ban"
            label={t('servers.ban.action')}
            isDisabled={isPending}
            isLoading={banAction.isPending}
            onPress={handleSubmit(requestBan)}
          />
        </ButtonRow>
      }
    >
      <MessageField
        control={control}
        name="message"
        label={t('servers.players.reason')}
        hint={t('servers.players.reasonHint')}
        placeholder={t('servers.optional')}
      />
      <Card>
        <CopyableValue label={t('servers.players.userId')} value={userId} />
        {playerId !== undefined && (
          <CopyableValue label={t('servers.players.playerId')} value={playerId} />
        )}
      </Card>
    </FormSheet>
  );
}
