import { useTranslation } from 'react-i18next';

import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import EncounterRow from '../../catalog/components/EncounterRow';
import ItemRow from '../../catalog/components/ItemRow';
import { listSubjectMarkers, type MapSubject } from '../mapView';
import { showSubject, useMapViewStore } from '../mapViewStore';
import CreatureHabitat from './CreatureHabitat';
import FloatingCard from './FloatingCard';

type Props = {
  subject: MapSubject;
};

/** Describes what the map is filtered to, while no marker is selected. */
export default function SubjectCard({ subject }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const mapId = useMapViewStore((view) => view.mapId);
  const { table, id } = subject;

  return (
    <FloatingCard>
      {table === 'creatures' && <CreatureHabitat species={getRecord(pack, table, id)} />}
      {table === 'encounters' && (
        <EncounterRow
          encounter={getRecord(pack, table, id)}
          onPress={() => showSubject(pack, subject)}
        />
      )}
      {table === 'items' && (
        <ItemRow
          item={getRecord(pack, table, id)}
          subtitle={t('map.locationCount', {
            count: listSubjectMarkers(pack, subject, mapId).length,
          })}
        />
      )}
    </FloatingCard>
  );
}
