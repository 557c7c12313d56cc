import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import ScrollContent from '../../../components/ScrollContent';
import DeleteAccountCard from '../components/DeleteAccountCard';
import SessionCard from '../components/SessionCard';
import SignInForm from '../components/SignInForm';
import { useSession } from '../sessionStore';

export default function AccountScreen() {
  const { t } = useTranslation();
  const session = useSession();

  if (!session) {
    return (
      <ScrollContent>
        <Card>
          <SignInForm title={t('account.signIn')} />
        </Card>
        <Notice icon="lock-closed" message={t('settings.about.privacy')} />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <SessionCard session={session} />
      <DeleteAccountCard session={session} />
    </ScrollContent>
  );
}
