import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { json } from 'node:stream/consumers';
import { inspect } from 'node:util';

import { z } from 'zod';

import { createBackendClient } from './backendClient';

const ENTITLEMENT = { pro: true, tipsTotal: 2, userId: 'user-1' };

let server: Server;

async function startBackend(handleRequest: RequestListener) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = z.object({ port: z.number() }).parse(server.address());
  return createBackendClient(`http://127.0.0.1:${port}`);
}

function createReply(status: number, body: unknown, headers = {}): RequestListener {
  return (_request, response) => response.writeHead(status, headers).end(JSON.stringify(body));
}

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

it('posts a receipt with the bearer token', async () => {
  const recordRequest = jest.fn();
  const client = await startBackend(async (request, response) => {
    recordRequest(request.method, request.url, request.headers.authorization, await json(request));
    response.end(JSON.stringify(ENTITLEMENT));
  });
  const receipt = { store: 'apple', productId: 'hatchlore.pro', purchaseToken: 'jws' } as const;

  expect(await client.verifyPurchase('token-1', receipt)).toEqual(ENTITLEMENT);
  expect(recordRequest).toHaveBeenCalledWith('POST', '/purchase/verify', 'Bearer token-1', receipt);
});

it('reports the code and the retry delay of a refusal', async () => {
  const reply = createReply(429, { code: 'rate_limited' }, { 'Retry-After': '90' });
  const client = await startBackend(reply);

  await expect(client.requestCode('player@example.com')).rejects.toMatchObject({
    refusal: { code: 'rate_limited', retryAfterSeconds: 90 },
  });
});

it('resolves to undefined if no pack is published', async () => {
  const client = await startBackend(createReply(404, { code: 'not_found' }));

  expect(await client.getLatestPack()).toBeUndefined();
});

it('rejects a reply with the wrong shape', async () => {
  const client = await startBackend(createReply(200, { pro: 'yes' }));

  await expect(client.getEntitlement('token-1')).rejects.toThrow('GET /entitlement failed');
});

it('does not mistake a Wi-Fi login page for success', async () => {
  const client = await startBackend(createReply(200, '<title>Sign in to Wi-Fi</title>'));

  await expect(client.deleteAccount('token-1')).rejects.toThrow('DELETE /account failed');
});

it('keeps the session token out of its errors', async () => {
  const client = await startBackend(createReply(502, 'Bad Gateway'));

  const error = await client.getEntitlement('token-1').catch((reason) => reason);

  expect(error.message).toContain('502');
  expect(inspect(error, { depth: 10 })).not.toContain('token-1');
});

it('aborts a request after 8 seconds', async () => {
  const client = await startBackend(() => jest.advanceTimersByTime(8000));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

  await expect(client.getEntitlement('token-1')).rejects.toThrow('canceled');
});
