import { create } from 'zustand';

import type { BackendClient } from '../../api/backendClient';
import type { Services } from '../../services/services';
import { saveSession } from './sessionStore';

const RESEND_DELAY_MS = 60_000;

type SignInState = {
  email: string;
  /** Epoch milliseconds. Undefined until a code has been sent to `email`. */
  resendAllowedAt?: number;
};

/** Outlives the form, so a user who closes it to read their mail returns to the code step. */
export const useSignInStore = create<SignInState>(() => ({ email: '' }));

export async function requestCode(backend: BackendClient, email: string): Promise<void> {
  await backend.requestCode(email);
  useSignInStore.setState({ email, resendAllowedAt: Date.now() + RESEND_DELAY_MS });
}

export function returnToEmailStep(): void {
  useSignInStore.setState({ resendAllowedAt: undefined });
}

export async function signIn({ backend, secureStorage }: Services, code: string): Promise<void> {
  const { email } = useSignInStore.getState();
  const { token, userId } = await backend.verifyCode(email, code);
  await saveSession(secureStorage, { token, userId, email });
  useSignInStore.setState({ email: '', resendAllowedAt: undefined });
}
