import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { useServices } from '../../../context/ServicesContext';
import type { PackUpdateFailure } from '../../../data/PackUpdateError';
import { checkForUpdate, installUpdate, retryUpdate, usePackUpdateStore } from '../packUpdateStore';

/** The other failures need a newer pack or a newer app. */
const RETRYABLE_FAILURES: readonly PackUpdateFailure[] = [
  'unreachable',
  'checksumMismatch',
  'storageFailed',
];

export default function UpdateButton() {
  const { t } = useTranslation();
  const services = useServices();
  const update = usePackUpdateStore();

  if (update.step === 'available') {
    return (
      <Button
        icon="cloud-download"
        label={t('dataUpdate.download')}
        onPress={() => installUpdate(services.packStorage, update.release)}
      />
    );
  }
  if (update.step === 'downloading') {
    return (
      <Button variant="secondary" label={t('common.cancel')} onPress={update.cancelDownload} />
    );
  }
  if (update.step === 'installFailed' && RETRYABLE_FAILURES.includes(update.reason)) {
    return (
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.tryAgain')}
        onPress={() => retryUpdate(services)}
      />
    );
  }
  const isInstalling = update.step === 'installing';

  return (
    <Button
      variant="secondary"
      icon="refresh"
      label={isInstalling ? t('dataUpdate.installing') : t('dataUpdate.check')}
      isLoading={isInstalling || update.step === 'checking'}
      onPress={() => checkForUpdate(services.backend)}
    />
  );
}
