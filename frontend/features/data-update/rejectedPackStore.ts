import Constants from 'expo-constants';
import { z } from 'zod';

import type { PackRelease } from '../../api/backendSchemas';
import type { PackUpdateFailure } from '../../data/PackUpdateError';
import { createPersistedStore } from '../../storage/persistedStore';

/** These depend on the connection or the free disk space, not on the published file. */
const DEVICE_FAILURES: readonly PackUpdateFailure[] = ['unreachable', 'storageFailed'];

const rejectedPackSchema = z.object({ checksum: z.string(), appVersion: z.string().optional() });

/** Names the last pack that failed verification. The progress export omits it. */
const useRejectedPackStore = createPersistedStore({
  name: 'rejectedPack',
  version: 1,
  schema: z.object({ rejectedPack: rejectedPackSchema.nullable() }),
  initialState: { rejectedPack: null },
});

export function recordInstallFailure({ checksum }: PackRelease, reason: PackUpdateFailure): void {
  if (!DEVICE_FAILURES.includes(reason)) {
    const appVersion = Constants.expoConfig?.version;
    useRejectedPackStore.setState({ rejectedPack: { checksum, appVersion } });
  }
}

/** A rejection applies to one app version, because the next may support the pack. */
export function isRejectedRelease({ checksum }: PackRelease): boolean {
  const { rejectedPack } = useRejectedPackStore.getState();
  const appVersion = Constants.expoConfig?.version;
  return rejectedPack?.checksum === checksum && rejectedPack.appVersion === appVersion;
}
