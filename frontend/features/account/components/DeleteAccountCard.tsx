import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import OfflineBanner from '../../../components/OfflineBanner';
import { requestConfirmation, showToast } from '../../../components/overlay/overlayStore';
import { useServices } from '../../../context/ServicesContext';
import { clearSession, sendAuthorized, type Session } from '../sessionStore';

type Props = {
  session: Session;
};

export default function DeleteAccountCard({ session }: Props) {
  const { t } = useTranslation();
  const { backend, secureStorage } = useServices();
  const deletion = useMutation({
    mutationFn: async () => {
      await sendAuthorized(secureStorage, session, backend.deleteAccount);
      await clearSession(secureStorage);
    },
    onSuccess: () => showToast({ message: t('account.deletion.done') }),
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <Card title={t('settings.about.privacyTitle')}>
      <AppText variant="small" color="textMuted">
        {t('settings.about.privacy')}
      </AppText>
      {deletion.isError && <OfflineBanner />}
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('account.deletion.action')}
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </Card>
  );
}
