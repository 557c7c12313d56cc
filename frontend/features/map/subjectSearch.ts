import type { GameTexts, NamedRecord } from '../../data/gameTexts';
import { searchByName } from '../../data/nameSearch';
import type { PackSource } from '../../data/packSource';
import { getResourceItemIds } from '../../data/resources';
import { getAllSpecies } from '../../data/species';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';
import type { MapSubject } from './mapView';

type NamedSubject = MapSubject & NamedRecord;

function createSubjects(
  table: MapSubject['table'],
  records: readonly (NamedRecord & { id: string })[],
): NamedSubject[] {
  return records.map(({ id, nameKey }) => ({ table, id, nameKey }));
}

const getAllSubjects = memoizeByIdentity((pack: PackSource): NamedSubject[] => {
  const resourceItemIds = getResourceItemIds(pack);
  const resourceItems = pack.getTable('items').filter(({ id }) => resourceItemIds.has(id));
  return [
    ...createSubjects('items', resourceItems),
    ...createSubjects('creatures', getAllSpecies(pack)),
    ...createSubjects('encounters', pack.getTable('encounters')),
  ];
});

/** Searches resources, species and boss fights, best matches first. A blank query lists them all. */
export function searchSubjects(
  pack: PackSource,
  texts: GameTexts,
  query: string,
): readonly MapSubject[] {
  return searchByName(getAllSubjects(pack), texts, query);
}
