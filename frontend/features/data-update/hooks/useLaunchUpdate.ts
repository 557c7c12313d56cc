import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/overlay/overlayStore';
import { useServices } from '../../../context/ServicesContext';
import { updateOnWifi, usePackUpdateStore } from '../packUpdateStore';

/** Starts the update at launch, and confirms an installed pack on whichever screen is open. */
export function useLaunchUpdate(): void {
  const { t } = useTranslation();
  const services = useServices();

  useEffect(() => {
    updateOnWifi(services);
  }, [services]);

  useEffect(() => {
    return usePackUpdateStore.subscribe(({ step }) => {
      if (step === 'installed') {
        showToast({ message: t('dataUpdate.installed') });
      }
    });
  }, [t]);
}
