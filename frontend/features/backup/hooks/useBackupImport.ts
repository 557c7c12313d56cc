import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/overlay/overlayStore';
import { useServices } from '../../../context/ServicesContext';
import { pickImportFile } from '../../../services/pickImportFile';
import type { StoreUpdate } from '../../../storage/persistedStore';
import { deleteUnusedPasswords } from '../../servers/serverPasswords';
import { useServersStore } from '../../servers/serversStore';
import { type BackupFailureReason, parseBackup } from '../backupFile';
import { BACKUP_STORES, restoreBackup } from '../backupStores';

type ImportState =
  | { step: 'idle' }
  | { step: 'reading' }
  | { step: 'rejected'; reason: BackupFailureReason | 'tooLarge' | 'unreadable' }
  | { step: 'preview'; updates: StoreUpdate[] };

type BackupImport = {
  state: ImportState;
  pickFile: () => Promise<void>;
  applyUpdates: (updates: StoreUpdate[]) => Promise<void>;
  cancelImport: () => void;
};

export function useBackupImport(): BackupImport {
  const { t } = useTranslation();
  const { files, secureStorage } = useServices();
  const [state, setState] = useState<ImportState>({ step: 'idle' });

  async function readFile(): Promise<ImportState> {
    const file = await pickImportFile(files);
    if (file.status === 'cancelled') {
      return { step: 'idle' };
    }
    if (file.status !== 'read') {
      return { step: 'rejected', reason: file.status };
    }
    const result = parseBackup(file.text, BACKUP_STORES);
    return result.success
      ? { step: 'preview', updates: result.updates }
      : { step: 'rejected', reason: result.reason };
  }

  async function pickFile(): Promise<void> {
    setState({ step: 'reading' });
    setState(await readFile());
  }

  async function applyUpdates(updates: StoreUpdate[]): Promise<void> {
    const previousServers = useServersStore.getState().servers;
    try {
      await restoreBackup(updates);
    } catch {
      showToast({ tone: 'danger', message: t('backup.importFailed') });
      return;
    }
    setState({ step: 'idle' });
    showToast({ message: t('backup.imported') });
    await deleteUnusedPasswords(secureStorage, previousServers, useServersStore.getState().servers);
  }

  return { state, pickFile, applyUpdates, cancelImport: () => setState({ step: 'idle' }) };
}
