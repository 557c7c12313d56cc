import { setCatchCount } from '../../progress/progressStore';

/** Returns the function through which screens change a catch count. */
export function useCatchCountEditor(): (speciesId: string, count: number) => Promise<void> {
  return async (speciesId, count) => setCatchCount(speciesId, count);
}
