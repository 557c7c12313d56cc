import { useActivePack } from '../../../context/PackContext';
import type { Technology } from '../../../data/schema/technology';
import { useProgressStore } from '../../progress/progressStore';
import { usePlayerLevel } from '../playerLevelStore';
import { findRemainingTechnologies } from '../technologyPoints';

/** Returns the technologies that the user can unlock at their level and has not yet. */
export function useRemainingTechnologies(): Technology[] {
  const { pack } = useActivePack();
  const progressById = useProgressStore((progress) => progress.tech);
  const playerLevel = usePlayerLevel();
  return findRemainingTechnologies(pack.getTable('technologies'), progressById, playerLevel);
}
