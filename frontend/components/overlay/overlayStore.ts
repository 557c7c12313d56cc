import { create } from 'zustand';

export type ToastOptions = {
  message: string;
  tone?: 'success' | 'danger';
  action?: { label: string; onPress: () => void };
};

export type ConfirmationOptions = {
  title: string;
  message: string;
  /** Names the destructive action, such as "Delete". */
  confirmLabel: string;
};

export type Confirmation = ConfirmationOptions & { resolve: (isConfirmed: boolean) => void };

type OverlayState = {
  /** Mounted hosts, outermost first. The last one draws the toast and the dialog. */
  hostIds: string[];
  toast?: ToastOptions;
  confirmation?: Confirmation;
};

export const useOverlayStore = create<OverlayState>(() => ({ hostIds: [] }));

export function showToast(toast: ToastOptions): void {
  useOverlayStore.setState({ toast });
}

export function hideToast(): void {
  useOverlayStore.setState({ toast: undefined });
}

/** Cancels the open dialog, and returns whether there was one. */
export function cancelConfirmation(): boolean {
  const { confirmation } = useOverlayStore.getState();
  confirmation?.resolve(false);
  return confirmation !== undefined;
}

/** Shows a dialog for a destructive action, and resolves to whether the user confirmed it. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  cancelConfirmation();
  return new Promise((resolvePromise) => {
    function resolve(isConfirmed: boolean): void {
      useOverlayStore.setState({ confirmation: undefined });
      resolvePromise(isConfirmed);
    }
    useOverlayStore.setState({ confirmation: { ...options, resolve } });
  });
}

/** Makes `hostId` the topmost host, and returns the function that removes it. */
export function registerOverlayHost(hostId: string): () => void {
  useOverlayStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useOverlayStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
