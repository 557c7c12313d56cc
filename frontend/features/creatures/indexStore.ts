import { without } from 'es-toolkit';
import { create } from 'zustand';

import { EMPTY_FILTERS, type IndexFilters, type IndexSort } from './indexQuery';

type IndexState = {
  query: string;
  filters: IndexFilters;
  isCaughtHidden: boolean;
  sort: IndexSort;
};

export const useIndexStore = create<IndexState>(() => ({
  query: '',
  filters: EMPTY_FILTERS,
  isCaughtHidden: false,
  sort: { kind: 'number' },
}));

export function updateIndexFilters(changes: Partial<IndexFilters>): void {
  useIndexStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

/** A work sort also sets the work filter, until another sort replaces it. */
export function setIndexSort(sort: IndexSort): void {
  const { sort: previousSort, filters } = useIndexStore.getState();
  if (sort.kind === 'work') {
    updateIndexFilters({ workTypes: [sort.workType] });
  } else if (previousSort.kind === 'work') {
    updateIndexFilters({ workTypes: without(filters.workTypes, previousSort.workType) });
  }
  useIndexStore.setState({ sort });
}

export function clearIndexFilters(): void {
  useIndexStore.setState({ filters: EMPTY_FILTERS, isCaughtHidden: false });
}

export function clearIndexSearch(): void {
  clearIndexFilters();
  useIndexStore.setState({ query: '' });
}
