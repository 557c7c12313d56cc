import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/ });

/**
 * Returns the backend's address for a release build. The app permits cleartext traffic for game
 * servers on a LAN, so the system would not stop a session token from travelling over HTTP.
 */
export function parseApiBaseUrl(value: string | undefined): string {
  const result = httpsUrlSchema.safeParse(value);
  if (!result.success) {
    throw new Error(`EXPO_PUBLIC_API_BASE_URL must be an HTTPS URL, got "${value ?? ''}"`);
  }
  return result.data.replace(/\/+$/, '');
}
