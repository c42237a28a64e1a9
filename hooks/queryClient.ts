import { QueryClient } from '@tanstack/react-query';

/** Nothing pauses while offline: local work needs no network, and a failed request has its own state on screen. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
  });
}
