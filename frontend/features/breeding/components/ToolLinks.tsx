import { useTranslation } from 'react-i18next';

import IconWell from '../../../components/IconWell';
import ListRow from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

const TOOLS = [
  { screenName: 'BreedNow', icon: 'flash', tone: 'success' },
  { screenName: 'Roster', icon: 'male-female', tone: 'Dragon' },
  { screenName: 'SavedChains', icon: 'bookmarks', tone: 'Water' },
] as const;

type Props = {
  onNavigate?: () => void;
};

/** One row for each breeding screen other than the calculator. */
export default function ToolLinks({ onNavigate }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return TOOLS.map(({ screenName, icon, tone }) => (
    <ListRow
      key={screenName}
      variant="card"
      leading={<IconWell icon={icon} tone={tone} />}
      title={t(`screens.${screenName}`)}
      subtitle={t(`breeding.tools.${screenName}`)}
      onPress={() => {
        onNavigate?.();
        navigation.navigate(screenName);
      }}
    />
  ));
}
