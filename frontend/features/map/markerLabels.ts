import type { TFunction } from 'i18next';

import type { ActivePack } from '../../context/PackContext';
import type { NamedRecord } from '../../data/gameTexts';
import type { PackSource } from '../../data/packSource';
import type { Marker } from '../../data/schema/map';
import { joinDetails } from '../../utils/joinDetails';
import { findGameCoordinates } from './coordinates';
import { findMarkerEncounter, findMarkerItem } from './markers';
import type { LevelRange } from './spawns';

function findNamedRecord(pack: PackSource, marker: Marker): NamedRecord | undefined {
  const ownRecord = marker.nameKey ? { nameKey: marker.nameKey } : undefined;
  return findMarkerEncounter(pack, marker) ?? findMarkerItem(pack, marker) ?? ownRecord;
}

function getKindLabel(t: TFunction, { type, subtype }: Marker): string {
  if (subtype === 'bounty') {
    return t('map.kinds.bounty');
  }
  if (type === 'tower' || type === 'fieldBoss') {
    return t(`catalog.encounterKinds.${type === 'tower' ? 'tower' : 'field'}`);
  }
  return t(`map.kinds.${type}`);
}

/** A marker without a name in the game, such as a chest, is named by its kind. */
export function getMarkerName(t: TFunction, { pack, texts }: ActivePack, marker: Marker): string {
  const record = findNamedRecord(pack, marker);
  return record ? texts.getName(record) : getKindLabel(t, marker);
}

/** Returns text such as "Field boss · Lv. 55 · −134, −94". */
export function getMarkerSummary(t: TFunction, pack: PackSource, marker: Marker): string {
  const level = findMarkerEncounter(pack, marker)?.level ?? marker.minLevel;
  const coordinates = findGameCoordinates(marker);
  return joinDetails(
    findNamedRecord(pack, marker) && getKindLabel(t, marker),
    level !== undefined && t('common.level', { level }),
    // A no-break space and minus signs keep the pair on one line.
    coordinates
      ? `${coordinates.x},\u00A0${coordinates.y}`.replaceAll('-', '−')
      : t(`map.names.${marker.mapId}`),
  );
}

export function getLevelRangeLabel(t: TFunction, { minLevel, maxLevel }: LevelRange): string {
  return minLevel === maxLevel
    ? t('common.level', { level: minLevel })
    : t('common.levelRange', { min: minLevel, max: maxLevel });
}
