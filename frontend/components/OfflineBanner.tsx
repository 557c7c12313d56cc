import { useTranslation } from 'react-i18next';

import Notice from './Notice';

export default function OfflineBanner() {
  const { t } = useTranslation();

  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={t('common.offline.title')}
      message={t('common.offline.message')}
    />
  );
}
