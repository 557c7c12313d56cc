import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { useServices } from '../../../context/ServicesContext';
import { checkForUpdate, installUpdate, usePackUpdateStore } from '../packUpdateStore';

export default function UpdateButton() {
  const { t } = useTranslation();
  const { backend, packStorage } = useServices();
  const update = usePackUpdateStore();

  if (update.step === 'available') {
    return (
      <Button
        icon="cloud-download"
        label={t('dataUpdate.download')}
        onPress={() => installUpdate(packStorage, update.release)}
      />
    );
  }
  if (update.step === 'downloading') {
    return (
      <Button variant="secondary" label={t('common.cancel')} onPress={update.cancelDownload} />
    );
  }
  const isInstalling = update.step === 'installing';

  return (
    <Button
      variant="secondary"
      icon="refresh"
      label={isInstalling ? t('dataUpdate.installing') : t('dataUpdate.check')}
      isLoading={isInstalling || update.step === 'checking'}
      onPress={() => checkForUpdate(backend)}
    />
  );
}
