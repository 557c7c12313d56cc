import { useTranslation } from 'react-i18next';

import ListRow, { type ListRowProps } from '../../../components/ListRow';
import { useActivePack } from '../../../context/PackContext';
import type { Marker } from '../../../data/schema/map';
import { getMarkerName, getMarkerSummary } from '../markerLabels';
import MarkerIcon from './MarkerIcon';

type Props = Partial<ListRowProps> & {
  marker: Marker;
};

export default function MarkerRow({ marker, ...rowProps }: Props) {
  const { t } = useTranslation();
  const activePack = useActivePack();

  return (
    <ListRow
      title={getMarkerName(t, activePack, marker)}
      subtitle={getMarkerSummary(t, activePack.pack, marker)}
      leading={<MarkerIcon marker={marker} size={44} />}
      {...rowProps}
    />
  );
}
