import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/overlay/overlayStore';
import { useSessionStore } from '../sessionStore';

export function useSessionExpiryToast(): void {
  const { t } = useTranslation();

  useEffect(() => {
    return useSessionStore.subscribe(({ hasExpired }) => {
      if (hasExpired) {
        showToast({ tone: 'danger', message: t('account.sessionExpired') });
      }
    });
  }, [t]);
}
