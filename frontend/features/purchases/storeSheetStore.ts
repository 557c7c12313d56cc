import { create } from 'zustand';

/** The sheet is mounted at the app's root, because buying Pro unmounts the ad that opened it. */
export const useStoreSheetStore = create(() => ({ isOpen: false }));

export function openStoreSheet(): void {
  useStoreSheetStore.setState({ isOpen: true });
}

export function closeStoreSheet(): void {
  useStoreSheetStore.setState({ isOpen: false });
}
