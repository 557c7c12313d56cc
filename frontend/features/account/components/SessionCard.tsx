import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconHeader from '../../../components/IconHeader';
import { showToast } from '../../../components/overlay/overlayStore';
import { useServices } from '../../../context/ServicesContext';
import { clearSession, type Session } from '../sessionStore';

type Props = {
  session: Session;
};

export default function SessionCard({ session }: Props) {
  const { t } = useTranslation();
  const { backend, secureStorage } = useServices();

  async function signOut() {
    try {
      await clearSession(secureStorage);
    } catch {
      showToast({ tone: 'danger', message: t('account.errors.storageFailed') });
      return;
    }
    showToast({ message: t('account.signedOut') });
    // Signing out works offline. The token is gone from the device, and expires on the backend.
    await backend.revokeSession(session.token).catch(() => undefined);
  }

  return (
    <Card>
      <IconHeader icon="person" tone="Dark" title={t('account.signedIn')} message={session.email} />
      <AppText variant="small" color="textMuted">
        {t('account.description')}
      </AppText>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('account.signOut')}
        onPress={signOut}
      />
    </Card>
  );
}
