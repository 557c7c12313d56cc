import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { type ChainContent, MAX_SAVED_CHAIN_COUNT, savedChainSchema } from './savedChain';
import { createPersistedStore } from '../../storage/persistedStore';

export const useSavedChainStore = createPersistedStore({
  name: 'chains',
  version: 1,
  schema: z.object({ chains: z.array(savedChainSchema).max(MAX_SAVED_CHAIN_COUNT) }),
  initialState: { chains: [] },
});

/** Adds a chain at the top of the list. Returns false, and adds nothing, if the list is full. */
export function saveChain(content: ChainContent, note: string): boolean {
  const { chains } = useSavedChainStore.getState();
  if (chains.length >= MAX_SAVED_CHAIN_COUNT) {
    return false;
  }
  useSavedChainStore.setState({ chains: [{ ...content, id: randomUUID(), note }, ...chains] });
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
