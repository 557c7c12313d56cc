import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import NotFoundScreen from '../../../components/NotFoundScreen';
import ScrollContent from '../../../components/ScrollContent';
import type { ScreenProps } from '../../../types/navigation';
import ServerFields from '../components/ServerFields';
import { useServerForm } from '../hooks/useServerForm';
import { findServer } from '../serversStore';

export default function ServerFormScreen({ navigation, route }: ScreenProps<'ServerForm'>) {
  const { t } = useTranslation();
  const serverId = route.params?.serverId;
  // Read once, so that the form stays visible while the screen closes after a deletion.
  const [server] = useState(() => findServer(serverId));
  const { form, passwordOrigin, submitForm, requestDeletion } = useServerForm(server);
  const title = serverId === undefined ? t('servers.add') : t('servers.edit');

  useLayoutEffect(() => {
    navigation.setOptions({ title });
  }, [navigation, title]);

  if (serverId !== undefined && !server) {
    return <NotFoundScreen />;
  }

  return (
    <ScrollContent>
      <ServerFields
        form={form}
        passwordOrigin={passwordOrigin}
        shouldFocusPassword={route.params?.focusedField === 'password'}
        onSubmit={submitForm}
      />
      <Button
        icon="checkmark"
        label={t('common.save')}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
      {server && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('servers.delete.action')}
          onPress={() => requestDeletion(server)}
        />
      )}
    </ScrollContent>
  );
}
