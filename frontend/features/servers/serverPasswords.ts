import { differenceBy } from 'es-toolkit';
import { z } from 'zod';

import type { SecureStorage } from '../../services/secureStorage';
import { parseJson } from '../../utils/parseJson';
import type { Server } from './server';
import { formatOrigin } from './serverAddress';

// A progress import can give a record another address while keeping its `passwordRef`. Each
// password is therefore stored with the origin that it was entered for, where no import can write.
const credentialSchema = z.object({ origin: z.string(), password: z.string() });

export async function writePassword(
  secureStorage: SecureStorage,
  server: Server,
  password: string,
): Promise<void> {
  const credential = { origin: formatOrigin(server), password };
  await secureStorage.setItem(server.passwordRef, JSON.stringify(credential));
}

/** Returns undefined unless a password was entered for this exact scheme, host and port. */
export async function readPassword(
  secureStorage: SecureStorage,
  server: Server,
): Promise<string | undefined> {
  const storedText = await secureStorage.getItem(server.passwordRef);
  const credential = credentialSchema.safeParse(parseJson(storedText ?? '')).data;
  return credential?.origin === formatOrigin(server) ? credential.password : undefined;
}

/** Deletes the passwords of `previousServers` that none of `remainingServers` refers to. */
export async function deleteUnusedPasswords(
  secureStorage: SecureStorage,
  previousServers: readonly Server[],
  remainingServers: readonly Server[],
): Promise<void> {
  const removedServers = differenceBy(
    previousServers,
    remainingServers,
    (server) => server.passwordRef,
  );
  await Promise.all(removedServers.map((server) => secureStorage.deleteItem(server.passwordRef)));
}
