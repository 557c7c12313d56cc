import { random } from 'es-toolkit';

import { parseJson } from '../utils/parseJson';
import { type AuthenticateMessage, type BackendEvent, backendEventSchema } from './backendSchemas';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

export type EventHandlers = {
  onOpen: () => void;
  onEvent: (event: BackendEvent) => void;
  /** The backend rejected the token. The socket does not reconnect. */
  onUnauthorized: () => void;
};

/** The jitter keeps all apps from reconnecting at once after a backend restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return random(delayMs / 2, delayMs);
}

/** Keeps an authenticated WebSocket connected, and returns the function that closes it. */
export function connectEventSocket(
  url: string,
  token: string,
  { onOpen, onEvent, onUnauthorized }: EventHandlers,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    socket = new WebSocket(url);
    socket.onopen = () => {
      const message: AuthenticateMessage = { type: 'authenticate', token };
      socket.send(JSON.stringify(message));
      onOpen();
    };
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      // A newer backend can send event types that this app does not know.
      const event = backendEventSchema.safeParse(parseJson(String(data))).data;
      if (event) {
        onEvent(event);
      }
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        onUnauthorized();
        return;
      }
      reconnectTimer = setTimeout(openSocket, getReconnectDelayMs(failureCount));
      failureCount += 1;
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.onmessage = null;
    // Android ignores close() during the handshake.
    socket.onopen = () => socket.close();
    socket.close();
  };
}
