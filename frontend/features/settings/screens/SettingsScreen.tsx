import { useTranslation } from 'react-i18next';

import IconWell from '../../../components/IconWell';
import ListRow from '../../../components/ListRow';
import ScrollContent from '../../../components/ScrollContent';
import type { ScreenProps } from '../../../types/navigation';
import BackupCard from '../../backup/components/BackupCard';
import LanguageRow from '../components/LanguageRow';
import ThemeCard from '../components/ThemeCard';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();

  return (
    <ScrollContent>
      <LanguageRow />
      <ThemeCard />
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
