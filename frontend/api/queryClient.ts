import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // Requests fail at once when offline, because a paused action would run at a surprising time.
  // Without retries, a failure shows within one request timeout. The cache is a few small replies,
  // so it needs no garbage collection.
  const requestOptions = { networkMode: 'always', retry: false, gcTime: Infinity } as const;
  return new QueryClient({
    defaultOptions: { queries: requestOptions, mutations: requestOptions },
  });
}
