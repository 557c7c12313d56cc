import Constants from 'expo-constants';

import type { ProductId } from '../services/billing';

const BACKEND_PORT = process.env.EXPO_PUBLIC_DEV_BACKEND_PORT ?? '8000';

/** The dev backend runs on the computer that serves the bundle, which a phone on the LAN reaches. */
export function getDevBackendUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${BACKEND_PORT}`;
}

/** Returns a token that the dev backend's receipt verifier accepts. */
export function createDevPurchaseToken(transactionId: string, productId: ProductId): string {
  return `fake:${productId}:${transactionId}`;
}
