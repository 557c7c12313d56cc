import { z } from 'zod';

import type { components } from './backend.generated';

type Schemas = components['schemas'];

export type ErrorCode = Schemas['ErrorCode'];
export type Receipt = Schemas['Receipt'];
export type SignInResponse = Schemas['SignInResponse'];
export type AccountEntitlement = Schemas['Entitlement'];
export type PackRelease = Schemas['DataPackRelease'];
export type AuthenticateMessage = Schemas['AuthenticateMessage'];
export type BackendEvent = Schemas['EntitlementEvent'] | Schemas['DataPackEvent'];

// The annotations make the compiler report a schema that falls behind the generated types.

export const signInResponseSchema: z.ZodType<SignInResponse> = z.object({
  token: z.string().min(1),
  userId: z.string().min(1),
});

export const accountEntitlementSchema: z.ZodType<AccountEntitlement> = z.object({
  pro: z.boolean(),
  tipsTotal: z.int().nonnegative(),
  userId: z.string(),
});

export const packReleaseSchema: z.ZodType<PackRelease> = z.object({
  version: z.string().regex(/^\d+(\.\d+)*$/),
  gamePatch: z.string(),
  checksum: z.string().regex(/^[0-9a-f]{64}$/),
  url: z.url({ protocol: /^https?$/ }),
});

export const backendEventSchema: z.ZodType<BackendEvent> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('entitlement'), entitlement: accountEntitlementSchema }),
  z.object({ type: z.literal('dataPack'), dataPack: packReleaseSchema }),
]);
