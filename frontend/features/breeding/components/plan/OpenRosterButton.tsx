import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';

export default function OpenRosterButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return <Button label={t('planner.openRoster')} onPress={() => navigation.push('Roster')} />;
}
