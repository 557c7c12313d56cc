import { z } from 'zod';
import { create } from 'zustand';

import { hasErrorCode } from '../../api/BackendError';
import type { SecureStorage } from '../../services/secureStorage';
import { parseJson } from '../../utils/parseJson';

export const SESSION_KEY = 'session';

const sessionSchema = z.object({ token: z.string(), userId: z.string(), email: z.string() });
export type Session = z.infer<typeof sessionSchema>;

type SessionState = {
  session?: Session;
  /** True from the backend's rejection of the session until the next sign-in. */
  hasExpired: boolean;
};

/** A copy in memory. Secure storage is the only place where the session persists. */
export const useSessionStore = create<SessionState>(() => ({ hasExpired: false }));

export function useSession(): Session | undefined {
  return useSessionStore((state) => state.session);
}

export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
  // An unreadable keychain must not block the launch, because browsing needs no account.
  const text = await secureStorage.getItem(SESSION_KEY).catch(() => null);
  if (text !== null) {
    useSessionStore.setState({ session: sessionSchema.safeParse(parseJson(text)).data });
  }
}

export async function saveSession(secureStorage: SecureStorage, session: Session): Promise<void> {
  await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  useSessionStore.setState({ session, hasExpired: false });
}

export async function clearSession(secureStorage: SecureStorage): Promise<void> {
  await secureStorage.deleteItem(SESSION_KEY);
  useSessionStore.setState({ session: undefined, hasExpired: false });
}

/** A reply can arrive after the user has signed out or switched accounts. */
export function isCurrentSession(session: Session): boolean {
  return useSessionStore.getState().session?.token === session.token;
}

/** Sends a request with the session's token, and signs out if the backend rejects the token. */
export async function sendAuthorized<Reply>(
  secureStorage: SecureStorage,
  session: Session,
  sendRequest: (token: string) => Promise<Reply>,
): Promise<Reply> {
  try {
    return await sendRequest(session.token);
  } catch (error) {
    if (hasErrorCode(error, 'invalid_session') && isCurrentSession(session)) {
      await clearSession(secureStorage);
      useSessionStore.setState({ hasExpired: true });
    }
    throw error;
  }
}
