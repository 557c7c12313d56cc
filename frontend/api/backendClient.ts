import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import { z } from 'zod';

import { BackendError, hasErrorCode } from './BackendError';
import {
  type AccountEntitlement,
  accountEntitlementSchema,
  type PackRelease,
  packReleaseSchema,
  type Receipt,
  type SignInResponse,
  signInResponseSchema,
} from './backendSchemas';
import { connectEventSocket, type EventHandlers } from './eventSocket';
import { runWithDeadline } from './requestDeadline';

const errorResponseSchema = z.object({ code: z.string() });
/** A Wi-Fi login page also answers with a success status, but not with an empty body. */
const emptyResponseSchema = z.literal('').transform(() => undefined);

/** Every request rejects with a `BackendError`. */
export type BackendClient = {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<SignInResponse>;
  revokeSession: (token: string) => Promise<void>;
  deleteAccount: (token: string) => Promise<void>;
  getEntitlement: (token: string) => Promise<AccountEntitlement>;
  verifyPurchase: (token: string, receipt: Receipt) => Promise<AccountEntitlement>;
  /** Resolves to undefined if no pack has been published. */
  getLatestPack: () => Promise<PackRelease | undefined>;
  /** Returns the function that unsubscribes. */
  subscribeToEvents: (token: string, handlers: EventHandlers) => () => void;
};

/** The result omits the axios error, because its request headers hold the session token. */
function convertRequestError(error: unknown, { method, url }: AxiosRequestConfig): BackendError {
  const response = isAxiosError(error) ? error.response : undefined;
  const code = errorResponseSchema.safeParse(response?.data).data?.code;
  if (code === undefined) {
    return new BackendError(`${method} ${url} failed: ${String(error)}`);
  }
  const retryAfterSeconds = z.coerce.number().safeParse(response?.headers['retry-after']).data;
  return new BackendError(`${method} ${url} was refused: ${code}`, { code, retryAfterSeconds });
}

function createAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createBackendClient(baseUrl: string): BackendClient {
  const http = axios.create({ baseURL: baseUrl });

  async function sendRequest<Reply>(
    replySchema: z.ZodType<Reply>,
    config: AxiosRequestConfig,
  ): Promise<Reply> {
    try {
      const response = await runWithDeadline((signal) => http.request({ ...config, signal }));
      return replySchema.parse(response.data);
    } catch (error) {
      throw convertRequestError(error, config);
    }
  }

  return {
    requestCode: (email) =>
      sendRequest(emptyResponseSchema, { method: 'POST', url: '/auth/code', data: { email } }),

    verifyCode: (email, code) =>
      sendRequest(signInResponseSchema, {
        method: 'POST',
        url: '/auth/verify',
        data: { email, code },
      }),

    revokeSession: (token) =>
      sendRequest(emptyResponseSchema, {
        method: 'POST',
        url: '/auth/sign-out',
        headers: createAuthHeaders(token),
      }),

    deleteAccount: (token) =>
      sendRequest(emptyResponseSchema, {
        method: 'DELETE',
        url: '/account',
        headers: createAuthHeaders(token),
      }),

    getEntitlement: (token) =>
      sendRequest(accountEntitlementSchema, {
        method: 'GET',
        url: '/entitlement',
        headers: createAuthHeaders(token),
      }),

    verifyPurchase: (token, receipt) =>
      sendRequest(accountEntitlementSchema, {
        method: 'POST',
        url: '/purchase/verify',
        headers: createAuthHeaders(token),
        data: receipt,
      }),

    getLatestPack: async () => {
      try {
        return await sendRequest(packReleaseSchema, { method: 'GET', url: '/datapack/latest' });
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          return undefined;
        }
        throw error;
      }
    },

    subscribeToEvents: (token, handlers) =>
      connectEventSocket(`${baseUrl.replace(/^http/, 'ws')}/events`, token, handlers),
  };
}
