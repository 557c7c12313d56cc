import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { requestConfirmation, showToast } from '../../../components/overlay/overlayStore';
import { useServices } from '../../../context/ServicesContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { Server } from '../server';
import { formatOrigin } from '../serverAddress';
import {
  createServerFormSchema,
  getInitialFormValues,
  type ServerDraft,
  type ServerFormValues,
} from '../serverForm';
import { readPassword } from '../serverPasswords';
import { deleteServer, saveServer } from '../serversStore';
import { getServerQueryKey } from './useServerStatus';

export type ServerForm = UseFormReturn<ServerFormValues, unknown, ServerDraft>;

type ServerFormResult = {
  form: ServerForm;
  /** The origin that the stored password was entered for, or null if there is none. */
  passwordOrigin: string | null;
  submitForm: () => Promise<void>;
  requestDeletion: (server: Server) => Promise<void>;
};

function usePasswordOrigin(server: Server | undefined): string | null {
  const { secureStorage } = useServices();
  const { data: passwordOrigin = null } = useQuery({
    queryKey: ['server-password-origin', server?.id],
    queryFn: async () => {
      const hasPassword = server && (await readPassword(secureStorage, server)) !== undefined;
      return hasPassword ? formatOrigin(server) : null;
    },
    gcTime: 0,
  });
  return passwordOrigin;
}

/** Edits `server`, or a new server if it is undefined, and leaves the screen when done. */
export function useServerForm(server: Server | undefined): ServerFormResult {
  const { t } = useTranslation();
  const { secureStorage } = useServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const passwordOrigin = usePasswordOrigin(server);
  const [serverId] = useState(() => server?.id ?? randomUUID());
  const [outcome, setOutcome] = useState<'saved' | 'deleted'>();
  const form = useForm({
    defaultValues: getInitialFormValues(server),
    resolver: zodResolver(createServerFormSchema(t, passwordOrigin)),
  });

  useDiscardGuard(form.formState.isDirty && outcome === undefined);

  // Navigating from an effect lets the discard guard switch off first.
  useEffect(() => {
    if (outcome === 'saved') {
      navigation.goBack();
    } else if (outcome === 'deleted') {
      navigation.popTo('Servers');
    }
  }, [navigation, outcome]);

  async function saveDraft(draft: ServerDraft): Promise<void> {
    try {
      await saveServer(secureStorage, serverId, draft);
      queryClient.resetQueries({ queryKey: getServerQueryKey(serverId) });
      showToast({ message: t('servers.form.saved') });
      setOutcome('saved');
    } catch {
      showToast({ tone: 'danger', message: t('servers.form.storageFailed') });
    }
  }

  async function requestDeletion({ id, name }: Server): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('servers.delete.title', { name }),
      message: t('servers.delete.message'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteServer(secureStorage, id);
      showToast({ message: t('servers.delete.done') });
      setOutcome('deleted');
    } catch {
      showToast({ tone: 'danger', message: t('servers.form.storageFailed') });
    }
  }

  return { form, passwordOrigin, submitForm: form.handleSubmit(saveDraft), requestDeletion };
}
