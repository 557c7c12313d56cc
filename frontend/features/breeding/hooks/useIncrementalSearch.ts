import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { type IncrementalSearch, runInSlices } from '../incrementalSearch';

type SearchState<Result> =
  | { status: 'running'; progress: number }
  | { status: 'cancelled' }
  | { status: 'done'; result: Result };

type SearchControls<Result> = {
  state: SearchState<Result>;
  cancelSearch: () => void;
  restartSearch: () => void;
};

type SearchFactory<Result> = () => IncrementalSearch<Result>;

const INITIAL_STATE = { status: 'running', progress: 0 } as const;

/**
 * Runs a search without blocking the UI, and again whenever the memoized `createSearch` changes.
 * It waits while the screen is hidden, so that edits on other screens stay responsive.
 */
export function useIncrementalSearch<Result>(
  createSearch: SearchFactory<Result>,
): SearchControls<Result> {
  const isFocused = useIsFocused();
  const [report, setReport] = useState<{
    createSearch: SearchFactory<Result>;
    state: SearchState<Result>;
  }>();
  const state = report?.createSearch === createSearch ? report.state : INITIAL_STATE;
  const shouldRun = isFocused && state.status === 'running';

  useEffect(() => {
    if (!shouldRun) {
      return undefined;
    }
    return runInSlices(createSearch(), {
      onProgress: (progress) => setReport({ createSearch, state: { status: 'running', progress } }),
      onResult: (result) => setReport({ createSearch, state: { status: 'done', result } }),
    });
  }, [createSearch, shouldRun]);

  return {
    state,
    cancelSearch: () => setReport({ createSearch, state: { status: 'cancelled' } }),
    restartSearch: () => setReport(undefined),
  };
}
