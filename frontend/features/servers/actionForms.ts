import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseInteger } from './parseInteger';

export const MAX_MESSAGE_LENGTH = 200;
const MAX_SHUTDOWN_DELAY_SECONDS = 3600;

export type MessageValues = { message: string };
export type UnbanValues = { userId: string };
export type ShutdownValues = { delaySeconds: string; message: string };
export type ShutdownRequest = { delaySeconds: number; message: string };

/** Counts the code points that would be sent, so that a surrogate pair is one character. */
export function countMessageCharacters(message: string): number {
  return Array.from(message.trim()).length;
}

function createMessageSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (message) => countMessageCharacters(message) <= MAX_MESSAGE_LENGTH,
      t('servers.errors.tooLong', { max: MAX_MESSAGE_LENGTH }),
    );
}

export function createBroadcastSchema(t: TFunction): z.ZodType<MessageValues, MessageValues> {
  return z.object({ message: createMessageSchema(t).min(1, t('servers.errors.message')) });
}

export function createReasonSchema(t: TFunction): z.ZodType<MessageValues, MessageValues> {
  return z.object({ message: createMessageSchema(t) });
}

export function createUnbanSchema(t: TFunction): z.ZodType<UnbanValues, UnbanValues> {
  return z.object({ userId: z.string().trim().regex(/^\S+$/, t('servers.errors.userId')) });
}

export function createShutdownSchema(t: TFunction): z.ZodType<ShutdownRequest, ShutdownValues> {
  return z.object({
    delaySeconds: z
      .string()
      .transform((text) => parseInteger(text, 1, MAX_SHUTDOWN_DELAY_SECONDS))
      .pipe(z.number(t('servers.errors.range', { max: MAX_SHUTDOWN_DELAY_SECONDS }))),
    message: createMessageSchema(t),
  });
}
