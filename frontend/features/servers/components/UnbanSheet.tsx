import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import FormSheet from '../../../components/FormSheet';
import FormTextField from '../../../components/FormTextField';
import IconWell from '../../../components/IconWell';
import OptionRow from '../../../components/OptionRow';
import { createUnbanSchema, type UnbanValues } from '../actionForms';
import { useServerAction } from '../hooks/useServerAction';
import type { Server } from '../server';
import { removeBanRecord } from '../serversStore';

const EXAMPLE_USER_ID = 'steam_7656…';

type Props = {
  server: Server;
  onClose: () => void;
};

export default function UnbanSheet({ server, onClose }: Props) {
  const { t } = useTranslation();
  const { runAction, isPending } = useServerAction(server, 'unban');
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { userId: '' },
    resolver: zodResolver(createUnbanSchema(t)),
  });
  const selectedUserId = useWatch({ control, name: 'userId' });

  function unbanPlayer({ userId }: UnbanValues) {
    runAction({
      sendRequest: async (client) => {
        await client.unbanPlayer(userId);
        removeBanRecord(server.id, userId);
      },
      successMessage: t('servers.unban.done'),
      onSuccess: onClose,
    });
  }

  return (
    <FormSheet
      title={t('servers.unban.title')}
      hasUnsavedChanges={formState.isDirty && !isPending}
      onClose={onClose}
      footer={
        <Button
          icon="person-add"
          label={t('servers.unban.action')}
          isLoading={isPending}
          onPress={handleSubmit(unbanPlayer)}
        />
      }
    >
      <FormTextField
        control={control}
        name="userId"
        label={t('servers.players.userId')}
        hint={t('servers.unban.hint')}
        placeholder={EXAMPLE_USER_ID}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {server.bannedPlayers.length > 0 && (
        <Card title={t('servers.unban.recent')}>
          {server.bannedPlayers.map(({ userId, name }) => (
            <OptionRow
              key={userId}
              role="radio"
              label={name}
              leading={<IconWell icon="ban" tone="danger" size={32} />}
              isSelected={userId === selectedUserId}
              onPress={() => setValue('userId', userId, { shouldValidate: true })}
            />
          ))}
        </Card>
      )}
    </FormSheet>
  );
}
