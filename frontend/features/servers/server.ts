import { z } from 'zod';

import { isValidHost, MAX_PORT } from './serverAddress';

export const PASSWORD_REF_PREFIX = 'server-password.';

export const endpointSchema = z.object({
  host: z.string().refine(isValidHost),
  port: z.int().min(1).max(MAX_PORT),
  useTls: z.boolean(),
});

const bannedPlayerSchema = z.object({ userId: z.string(), name: z.string() });

export const serverSchema = endpointSchema.extend({
  id: z.string(),
  name: z.string(),
  /** A secure storage key. The prefix keeps an imported record from naming another secret. */
  passwordRef: z
    .string()
    .startsWith(PASSWORD_REF_PREFIX)
    .regex(/^[\w.-]+$/),
  /** Bans made from this app, newest first. The server's API cannot list them. */
  bannedPlayers: z.array(bannedPlayerSchema).default([]),
});

export type Server = z.infer<typeof serverSchema>;
export type BannedPlayer = z.infer<typeof bannedPlayerSchema>;
