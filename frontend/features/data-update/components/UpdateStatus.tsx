import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import OfflineBanner from '../../../components/OfflineBanner';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { usePackUpdateStore } from '../packUpdateStore';
import DownloadProgressBar from './DownloadProgressBar';

export default function UpdateStatus() {
  const { t } = useTranslation();
  const update = usePackUpdateStore();
  const isOffline = useIsOffline();

  if (isOffline) {
    return <OfflineBanner />;
  }
  switch (update.step) {
    case 'upToDate':
    case 'installed':
      return <Notice tone="success" message={t('dataUpdate.upToDate')} />;
    case 'available':
      return (
        <Notice
          icon="sparkles"
          title={t('dataUpdate.available')}
          message={t('dataUpdate.release', update.release)}
        />
      );
    case 'downloading':
      return <DownloadProgressBar progress={update.progress} />;
    case 'checkFailed':
      return <OfflineBanner />;
    case 'installFailed':
      if (update.reason === 'unreachable') {
        return <OfflineBanner />;
      }
      return (
        <Notice
          tone="danger"
          title={t('dataUpdate.errors.title')}
          message={t(`dataUpdate.errors.${update.reason}`)}
        />
      );
    default:
      return null;
  }
}
