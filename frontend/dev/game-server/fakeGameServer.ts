import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { text } from 'node:stream/consumers';

import { z } from 'zod';

import { parseJson } from '../../utils/parseJson';
import { createGameState, type GameState, isShutDown, restartIfDue } from './gameState';
import { findRoute } from './routes';

export const DEV_ADMIN_PASSWORD = 'dev-admin';

const KEEP_ALIVE_TIMEOUT_MS = 15_000;

export type RecordedRequest = {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: unknown;
};

/** Tests read and assign these fields while the server runs. */
type FakeServerState = GameState & {
  password: string;
  /** The body of a successful POST. 2024 builds send "OK". */
  successBody: '' | 'OK';
  /** While true, requests are accepted and never answered. */
  isUnresponsive: boolean;
  /** How many of the next requests get their connection reset. */
  connectionResetCount: number;
  requests: RecordedRequest[];
};

export type FakeGameServer = { port: number; state: FakeServerState; close: () => Promise<void> };

function isAuthorized({ headers }: RecordedRequest, password: string): boolean {
  return headers.authorization === `Basic ${Buffer.from(`admin:${password}`).toString('base64')}`;
}

function sendText(response: ServerResponse, statusCode: number, body: string): void {
  response.writeHead(statusCode, { 'Content-Type': 'text/plain' }).end(body);
}

function sendReply(
  state: FakeServerState,
  request: RecordedRequest,
  response: ServerResponse,
): void {
  if (request.method === 'POST' && request.headers['content-length'] === undefined) {
    sendText(response, 411, '');
    return;
  }
  if (!isAuthorized(request, state.password)) {
    response.setHeader('WWW-Authenticate', 'Basic realm="Pal"');
    sendText(response, 401, 'Unauthorized');
    return;
  }
  const route = findRoute(request.method, request.path);
  const { statusCode, json } = route(state, request.body);
  if (json) {
    response
      .writeHead(statusCode, { 'Content-Type': 'application/json' })
      .end(JSON.stringify(json));
  } else {
    sendText(response, statusCode, statusCode === 200 ? state.successBody : 'Bad Request');
  }
}

async function handleRequest(
  state: FakeServerState,
  message: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { method = 'GET', url: path = '/', headers } = message;
  // Unlike the real server, this one allows CORS, so that the browser preview can call it.
  response.setHeader('Access-Control-Allow-Origin', '*');
  if (method === 'OPTIONS') {
    response
      .writeHead(204, { 'Access-Control-Allow-Headers': 'Authorization, Content-Type' })
      .end();
    return;
  }

  const request = { method, path, headers, body: parseJson(await text(message)) };
  state.requests.push(request);
  restartIfDue(state);
  if (state.connectionResetCount > 0) {
    state.connectionResetCount -= 1;
    response.destroy();
  } else if (isShutDown(state)) {
    response.destroy();
  } else if (!state.isUnresponsive) {
    sendReply(state, request, response);
  }
}

/** Starts a stand-in for the dedicated server's REST API, by default on a free loopback port. */
export async function startFakeGameServer(port = 0, host = '127.0.0.1'): Promise<FakeGameServer> {
  const state: FakeServerState = {
    ...createGameState(),
    password: DEV_ADMIN_PASSWORD,
    successBody: '',
    isUnresponsive: false,
    connectionResetCount: 0,
    requests: [],
  };
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (message, response) => {
    // Reading the body rejects if the client disconnects first.
    handleRequest(state, message, response).catch((error) => response.destroy(error));
  });
  await once(server.listen(port, host), 'listening');

  return {
    port: z.object({ port: z.int() }).parse(server.address()).port,
    state,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
