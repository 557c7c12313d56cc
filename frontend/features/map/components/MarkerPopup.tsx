import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import { useActivePack } from '../../../context/PackContext';
import type { Marker } from '../../../data/schema/map';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { clearSelection } from '../mapViewStore';
import { listMarkerContents } from '../markerContents';
import { findMarkerEncounter, findMarkerItem } from '../markers';
import BossActions from './BossActions';
import FloatingCard from './FloatingCard';
import MarkerContentList from './MarkerContentList';
import MarkerRow from './MarkerRow';

type Props = {
  marker: Marker;
};

export default function MarkerPopup({ marker }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const navigation = useAppNavigation();
  const encounter = findMarkerEncounter(pack, marker);
  const item = findMarkerItem(pack, marker);
  const contents = listMarkerContents(pack, marker);
  const isMerchant = marker.type === 'merchant';
  useAndroidBack(clearSelection);

  return (
    <FloatingCard>
      <MarkerRow
        marker={marker}
        controls={<IconButton icon="close" label={t('common.close')} onPress={clearSelection} />}
      />
      {encounter && <BossActions encounter={encounter} marker={marker} />}
      {item && (
        <Button
          label={t('map.details')}
          variant="secondary"
          onPress={() => navigation.push('ItemDetail', { itemId: item.id })}
        />
      )}
      {contents.length > 0 && (
        <MarkerContentList
          title={t(isMerchant ? 'map.stock' : 'map.creaturesHere')}
          entries={contents}
        />
      )}
      {isMerchant && contents.length === 0 && <Notice message={t('map.unknownStock')} />}
    </FloatingCard>
  );
}
