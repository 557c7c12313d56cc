import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import { showToast } from '../../../components/overlay/overlayStore';
import { MAX_IMPORT_FILE_MEGABYTES } from '../../../config/limits';
import { useServices } from '../../../context/ServicesContext';
import { serializeBackup } from '../backupFile';
import { BACKUP_STORES } from '../backupStores';
import { useBackupImport } from '../hooks/useBackupImport';
import BackupPreviewSheet from './BackupPreviewSheet';

export default function BackupCard() {
  const { t } = useTranslation();
  const { files } = useServices();
  const { state, pickFile, applyUpdates, cancelImport } = useBackupImport();

  async function exportBackup() {
    const [date] = new Date().toISOString().split('T');
    try {
      await files.shareJsonFile(`hatchlore-progress-${date}.json`, serializeBackup(BACKUP_STORES));
    } catch {
      showToast({ tone: 'danger', message: t('backup.exportFailed') });
    }
  }

  return (
    <Card title={t('backup.title')}>
      <AppText variant="small" color="textMuted">
        {t('backup.description')}
      </AppText>
      {state.step === 'rejected' && (
        <Notice
          tone="danger"
          title={t('backup.errors.title')}
          message={t(`backup.errors.${state.reason}`, { limit: MAX_IMPORT_FILE_MEGABYTES })}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('backup.export')}
          onPress={exportBackup}
        />
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('backup.import')}
          isLoading={state.step === 'reading'}
          onPress={pickFile}
        />
      </ButtonRow>
      {state.step === 'preview' && (
        <BackupPreviewSheet
          updates={state.updates}
          onConfirm={() => applyUpdates(state.updates)}
          onClose={cancelImport}
        />
      )}
    </Card>
  );
}
