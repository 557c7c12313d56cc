import axios, { type AxiosResponse, isAxiosError } from 'axios';
import type { z } from 'zod';

import { classifyRequestError, GameServerError } from './gameServerError';
import {
  type Player,
  playerListSchema,
  type ServerInfo,
  serverInfoSchema,
  type ServerMetrics,
  serverMetricsSchema,
} from './gameServerSchemas';
import { runWithDeadline } from './requestDeadline';

/** Every method rejects with a `GameServerError`. An empty `message` is left out of the request. */
export type GameServerClient = {
  getInfo: () => Promise<ServerInfo>;
  getMetrics: () => Promise<ServerMetrics>;
  getPlayers: () => Promise<Player[]>;
  broadcastMessage: (message: string) => Promise<void>;
  kickPlayer: (userId: string, message: string) => Promise<void>;
  banPlayer: (userId: string, message: string) => Promise<void>;
  unbanPlayer: (userId: string) => Promise<void>;
  saveWorld: () => Promise<void>;
  scheduleShutdown: (delaySeconds: number, message: string) => Promise<void>;
};

type SendRequest = (signal: AbortSignal) => Promise<AxiosResponse<unknown>>;

async function requestBody(path: string, sendRequest: SendRequest): Promise<unknown> {
  try {
    const response = await runWithDeadline(sendRequest);
    return response.data;
  } catch (error) {
    // The axios error is not kept as a cause, because its config holds the password.
    throw new GameServerError(classifyRequestError(error), path);
  }
}

/** The server's keep-alive timeout equals the refresh interval, so a reused socket can be closed. */
function retryOnConnectionError(sendRequest: SendRequest): SendRequest {
  return async (signal) => {
    try {
      return await sendRequest(signal);
    } catch (error) {
      if (isAxiosError(error) && !error.response && !signal.aborted) {
        return sendRequest(signal);
      }
      throw error;
    }
  };
}

/** `origin` is a scheme, host and port, such as `http://192.168.1.20:8212`. */
export function createGameServerClient(origin: string, password: string): GameServerClient {
  const http = axios.create({ baseURL: `${origin}/v1/api`, auth: { username: 'admin', password } });

  async function getResource<Resource>(
    path: string,
    schema: z.ZodType<Resource>,
  ): Promise<Resource> {
    const sendRequest = retryOnConnectionError((signal) => http.get(path, { signal }));
    const result = schema.safeParse(await requestBody(path, sendRequest));
    if (!result.success) {
      throw new GameServerError('unexpectedReply', path);
    }
    return result.data;
  }

  async function postAction(path: string, body: object): Promise<void> {
    // The reply is empty or plain text, so the status code alone signals success.
    await requestBody(path, (signal) => http.post(path, body, { signal }));
  }

  return {
    getInfo: () => getResource('/info', serverInfoSchema),
    getMetrics: () => getResource('/metrics', serverMetricsSchema),
    getPlayers: () => getResource('/players', playerListSchema),
    broadcastMessage: (message) => postAction('/announce', { message }),
    kickPlayer: (userId, message) =>
      postAction('/kick', { userid: userId, message: message || undefined }),
    banPlayer: (userId, message) =>
      postAction('/ban', { userid: userId, message: message || undefined }),
    unbanPlayer: (userId) => postAction('/unban', { userid: userId }),
    // The server answers 411 to a POST without a body length.
    saveWorld: () => postAction('/save', {}),
    scheduleShutdown: (delaySeconds, message) =>
      postAction('/shutdown', { waittime: delaySeconds, message: message || undefined }),
  };
}
