import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import FormSheet from '../../../components/FormSheet';
import { createBroadcastSchema, type MessageValues } from '../actionForms';
import { useServerAction } from '../hooks/useServerAction';
import type { Server } from '../server';
import MessageField from './MessageField';

type Props = {
  server: Server;
  onClose: () => void;
};

export default function BroadcastSheet({ server, onClose }: Props) {
  const { t } = useTranslation();
  const { runAction, isPending } = useServerAction(server, 'broadcast');
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { message: '' },
    resolver: zodResolver(createBroadcastSchema(t)),
    mode: 'onChange',
  });

  function sendBroadcast({ message }: MessageValues) {
    runAction({
      sendRequest: (client) => client.broadcastMessage(message),
      successMessage: t('servers.broadcast.done'),
      onSuccess: onClose,
    });
  }

  return (
    <FormSheet
      title={t('servers.broadcast.action')}
      hasUnsavedChanges={formState.isDirty && !isPending}
      onClose={onClose}
      footer={
        <Button
          icon="send"
          label={t('servers.broadcast.send')}
          isLoading={isPending}
          onPress={handleSubmit(sendBroadcast)}
        />
      }
    >
      <MessageField
        control={control}
        name="message"
        label={t('servers.broadcast.message')}
        hint={t('servers.broadcast.messageHint')}
        autoFocus
      />
    </FormSheet>
  );
}
