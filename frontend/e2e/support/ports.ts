/** With `E2E_PORT` set, tests use the servers that the developer already runs. */
export const USES_RUNNING_SERVERS = process.env.E2E_PORT !== undefined;

export const APP_PORT = process.env.E2E_PORT ?? '18081';
export const BACKEND_PORT =
  process.env.EXPO_PUBLIC_DEV_BACKEND_PORT ?? (USES_RUNNING_SERVERS ? '8000' : '18000');
export const BACKEND_URL = `http://127.0.0.1:${BACKEND_PORT}`;
