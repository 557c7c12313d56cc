import { useTranslation } from 'react-i18next';

import IconWell from '../../../components/IconWell';
import ListRow from '../../../components/ListRow';
import ScrollContent from '../../../components/ScrollContent';
import TileGrid from '../../../components/TileGrid';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import HubTile from './HubTile';

export default function Hub() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ScrollContent>
      <TileGrid>
        <HubTile screenName="Items" tone="Dark" progressKind="item" />
        <HubTile screenName="Technologies" tone="Water" progressKind="tech" />
        <HubTile screenName="Skills" tone="Electricity" />
        <HubTile screenName="Bases" tone="Leaf" />
        <HubTile screenName="Encounters" tone="Fire" />
        <HubTile screenName="Servers" tone="Ice" />
      </TileGrid>
      <ListRow
        variant="card"
        title={t('screens.Settings')}
        subtitle={t('search.hub.Settings')}
        leading={<IconWell icon="settings" size={44} />}
        onPress={() => navigation.navigate('Settings')}
      />
    </ScrollContent>
  );
}
