import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import IconWell from '../../../components/IconWell';
import ListRow from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSession } from '../sessionStore';

export default function AccountRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useSession();

  return (
    <ListRow
      variant="card"
      leading={<IconWell icon="person" tone="Dark" />}
      title={t('screens.Account')}
      subtitle={
        <AppText variant="small" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {session?.email ?? t('account.signIn')}
        </AppText>
      }
      onPress={() => navigation.navigate('Account')}
    />
  );
}
