import type { PackSource } from '../../data/packSource';
import { findRecord } from '../../data/records';
import { getResourceItemIds } from '../../data/resources';
import type { Creature } from '../../data/schema/creature';
import { getSpeciesId } from '../../data/species';
import type { StackParamList } from '../../types/navigation';
import { listEncountersOfBoss } from '../catalog/creatureFamily';
import {
  centerOnMarker,
  createSubjectView,
  DEFAULT_MAP_VIEW,
  type MapSubject,
  type MapView,
} from './mapView';

type MapParams = NonNullable<StackParamList['Map']>;

/** A boss form with exactly one fight leads to that fight, and any other form to its species. */
function getCreatureSubject(pack: PackSource, creature: Creature): MapSubject {
  const [encounter, ...otherEncounters] = listEncountersOfBoss(pack, creature);
  return encounter && otherEncounters.length === 0
    ? { table: 'encounters', id: encounter.id }
    : { table: 'creatures', id: getSpeciesId(creature) };
}

function findSubject(pack: PackSource, params: MapParams): MapSubject | undefined {
  const { creatureId, encounterId, itemId } = params;
  if (encounterId && findRecord(pack, 'encounters', encounterId)) {
    return { table: 'encounters', id: encounterId };
  }
  if (itemId && getResourceItemIds(pack).has(itemId)) {
    return { table: 'items', id: itemId };
  }
  const creature = creatureId && findRecord(pack, 'creatures', creatureId);
  return creature ? getCreatureSubject(pack, creature) : undefined;
}

/** Returns the view that route parameters ask for, or undefined if they name nothing on the map. */
export function findRouteView(pack: PackSource, params: MapParams): MapView | undefined {
  const subject = findSubject(pack, params);
  const subjectView = subject && createSubjectView(pack, subject);
  const marker = params.markerId && findRecord(pack, 'markers', params.markerId);
  return marker ? centerOnMarker(pack, subjectView ?? DEFAULT_MAP_VIEW, marker) : subjectView;
}
