import { useTranslation } from 'react-i18next';

import IconWell from '../../../components/IconWell';
import ListRow from '../../../components/ListRow';
import ScrollContent from '../../../components/ScrollContent';
import type { ScreenProps } from '../../../types/navigation';
import AccountRow from '../../account/components/AccountRow';
import BackupCard from '../../backup/components/BackupCard';
import GameDataCard from '../../data-update/components/GameDataCard';
import StoreRow from '../../purchases/components/StoreRow';
import LanguageRow from '../components/LanguageRow';
import ThemeCard from '../components/ThemeCard';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();

  return (
    <ScrollContent>
      <AccountRow />
      <StoreRow />
      <LanguageRow />
      <ThemeCard />
      <GameDataCard />
      <BackupCard />
      <ListRow
        variant="card"
        leading={<IconWell icon="information-circle" tone="Earth" />}
        title={t('settings.about.row')}
        onPress={() => navigation.navigate('About')}
      />
    </ScrollContent>
  );
}
