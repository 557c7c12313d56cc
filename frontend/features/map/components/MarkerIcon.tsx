import { memo } from 'react';

import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import type { Marker } from '../../../data/schema/map';
import CreaturePortrait from '../../catalog/components/CreaturePortrait';
import ItemIcon from '../../catalog/components/ItemIcon';
import { findMarkerItem } from '../markers';
import MarkerTypeIcon from './MarkerTypeIcon';

type Props = {
  marker: Marker;
  size: number;
};

function MarkerIcon({ marker, size }: Props) {
  const { pack } = useActivePack();
  const item = findMarkerItem(pack, marker);

  if (item) {
    return <ItemIcon item={item} size={size} />;
  }
  if (marker.type === 'fieldBoss' && marker.refId) {
    return <CreaturePortrait creature={getRecord(pack, 'creatures', marker.refId)} size={size} />;
  }
  return <MarkerTypeIcon type={marker.type} size={size} />;
}

export default memo(MarkerIcon);
