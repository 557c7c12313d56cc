import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import FormSheet from '../../../components/FormSheet';
import FormTextField from '../../../components/FormTextField';
import { requestConfirmation } from '../../../components/overlay/overlayStore';
import WrapRow from '../../../components/WrapRow';
import { createShutdownSchema, type ShutdownRequest } from '../actionForms';
import { useServerAction } from '../hooks/useServerAction';
import type { Server } from '../server';
import { formatDelay } from '../serverLabels';
import MessageField from './MessageField';

const DEFAULT_DELAY_SECONDS = 60;
const PRESET_DELAYS_SECONDS = [10, DEFAULT_DELAY_SECONDS, 300, 900];

type Props = {
  server: Server;
  onClose: () => void;
};

export default function ShutdownSheet({ server, onClose }: Props) {
  const { t } = useTranslation();
  const { runAction, isPending } = useServerAction(server, 'shutdown');
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { delaySeconds: String(DEFAULT_DELAY_SECONDS), message: '' },
    resolver: zodResolver(createShutdownSchema(t)),
    mode: 'onChange',
  });
  const delayText = useWatch({ control, name: 'delaySeconds' });

  async function requestShutdown({ delaySeconds, message }: ShutdownRequest) {
    const isConfirmed = await requestConfirmation({
      title: t('servers.shutdown.confirmTitle', { delay: formatDelay(t, delaySeconds) }),
      message: t('servers.shutdown.confirmMessage'),
      confirmLabel: t('servers.shutdown.action'),
    });
    if (isConfirmed) {
      runAction({
        sendRequest: (client) => client.scheduleShutdown(delaySeconds, message),
        successMessage: t('servers.shutdown.done'),
        onSuccess: onClose,
      });
    }
  }

  return (
    <FormSheet
      title={t('servers.shutdown.action')}
      hasUnsavedChanges={formState.isDirty && !isPending}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          icon="power"
          label={t('servers.shutdown.schedule')}
          isLoading={isPending}
          onPress={handleSubmit(requestShutdown)}
        />
      }
    >
      <FormTextField
        control={control}
        name="delaySeconds"
        label={t('servers.shutdown.delay')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <WrapRow>
        {PRESET_DELAYS_SECONDS.map((seconds) => (
          <Chip
            key={seconds}
            role="radio"
            label={formatDelay(t, seconds)}
            isSelected={delayText === String(seconds)}
            onPress={() => setValue('delaySeconds', String(seconds), { shouldValidate: true })}
          />
        ))}
      </WrapRow>
      <MessageField
        control={control}
        name="message"
        label={t('servers.broadcast.message')}
        hint={t('servers.broadcast.messageHint')}
        placeholder={t('servers.optional')}
      />
    </FormSheet>
  );
}
