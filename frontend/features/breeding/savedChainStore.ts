import { z } from 'zod';

import { createPersistedStore } from '../../storage/persistedStore';
import { MAX_SAVED_CHAIN_COUNT, type SavedChain, savedChainSchema } from './savedChain';

export const useSavedChainStore = createPersistedStore({
  name: 'chains',
  version: 1,
  schema: z.object({ chains: z.array(savedChainSchema).max(MAX_SAVED_CHAIN_COUNT) }),
  initialState: { chains: [] },
});

/** Adds a chain at the top of the list. Returns false, and adds nothing, if the list is full. */
export function saveChain(chain: SavedChain): boolean {
  const { chains } = useSavedChainStore.getState();
  if (chains.length >= MAX_SAVED_CHAIN_COUNT) {
    return false;
  }
  useSavedChainStore.setState({ chains: [chain, ...chains] });
  return true;
}

export function setChainNote(chainId: string, note: string): void {
  useSavedChainStore.setState(({ chains }) => ({
    chains: chains.map((chain) => (chain.id === chainId ? { ...chain, note } : chain)),
  }));
}

export function deleteChain(chainId: string): void {
  useSavedChainStore.setState(({ chains }) => ({
    chains: chains.filter((chain) => chain.id !== chainId),
  }));
}
