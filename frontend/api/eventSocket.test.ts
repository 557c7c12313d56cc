import { connectEventSocket } from './eventSocket';

const EVENT = { type: 'entitlement', entitlement: { pro: true, tipsTotal: 0, userId: 'user-1' } };

const WebSocketMock = jest.fn(() => ({
  send: jest.fn(),
  close: jest.fn(),
  onopen: () => {},
  onmessage: (_event: { data: string }) => {},
  onclose: (_event: { code: number }) => {},
}));

function getLatestSocket(): ReturnType<typeof WebSocketMock> {
  return WebSocketMock.mock.results.at(-1)?.value;
}

function connectSocket() {
  const handlers = { onOpen: jest.fn(), onEvent: jest.fn(), onUnauthorized: jest.fn() };
  const disconnect = connectEventSocket('wss://backend.test/events', 'token-1', handlers);
  return { ...handlers, disconnect };
}

/** Drops the connection, and returns the milliseconds until the next attempt. */
function measureReconnectDelay(): number {
  const startTime = Date.now();
  getLatestSocket().onclose({ code: 1006 });
  jest.runOnlyPendingTimers();
  return Date.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  WebSocketMock.mockClear();
  Object.assign(globalThis, { WebSocket: WebSocketMock });
});

afterEach(() => {
  jest.mocked(Math.random).mockRestore();
  jest.useRealTimers();
});

it('sends the token in the first message and not in the URL', () => {
  connectSocket();

  getLatestSocket().onopen();

  expect(WebSocketMock).toHaveBeenCalledWith('wss://backend.test/events');
  expect(getLatestSocket().send).toHaveBeenCalledWith('{"type":"authenticate","token":"token-1"}');
});

it('passes on known events and ignores other messages', () => {
  const { onEvent } = connectSocket();

  for (const data of ['not JSON', '{"type":"news"}', JSON.stringify(EVENT)]) {
    getLatestSocket().onmessage({ data });
  }

  expect(onEvent.mock.calls).toEqual([[EVENT]]);
});

it('doubles the reconnection delay up to a limit', () => {
  connectSocket();

  const delays = Array.from({ length: 8 }, measureReconnectDelay);

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('resets the reconnection delay once a message arrives', () => {
  connectSocket();
  measureReconnectDelay();

  getLatestSocket().onmessage({ data: JSON.stringify(EVENT) });

  expect(measureReconnectDelay()).toBe(500);
});

it('reports a rejected token and does not reconnect', () => {
  const { onUnauthorized } = connectSocket();

  getLatestSocket().onclose({ code: 4401 });
  jest.runAllTimers();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(WebSocketMock).toHaveBeenCalledTimes(1);
});

it('cancels a scheduled reconnection when it is disconnected', () => {
  const { disconnect } = connectSocket();
  getLatestSocket().onclose({ code: 1006 });

  disconnect();
  jest.runAllTimers();

  expect(WebSocketMock).toHaveBeenCalledTimes(1);
});
