import { z } from 'zod';

// The fields of a reply differ between server builds, so only those that identify it are required.

export const serverInfoSchema = z.object({
  version: z.string(),
  servername: z.string(),
  description: z.string().optional(),
});

export const serverMetricsSchema = z.object({
  serverfps: z.number().optional(),
  maxplayernum: z.number().optional(),
  /** Seconds. */
  uptime: z.number().optional(),
  /** The in-game day. */
  days: z.number().optional(),
});

const playerSchema = z.object({
  name: z.string(),
  /** The platform account, which kick, ban and unban take. */
  userId: z.string(),
  /** The character. The server sends "None" until the player has created one. */
  playerId: z
    .string()
    .transform((playerId) => (playerId === 'None' ? undefined : playerId))
    .optional(),
  accountName: z.string().optional(),
  level: z.number().optional(),
  /** Milliseconds, with a fraction. */
  ping: z.number().optional(),
});

export const playerListSchema = z
  .object({ players: z.array(playerSchema) })
  .transform(({ players }) => players);

export type ServerInfo = z.infer<typeof serverInfoSchema>;
export type ServerMetrics = z.infer<typeof serverMetricsSchema>;
export type Player = z.infer<typeof playerSchema>;
