import { createNetworkError, createStatusError, loseResponse } from '../support/networkFaults';
import type { RequestInterceptor } from '../support/testDevice';
import type { Random } from './random';

const FAULT_PERCENT = 30;

/** Drops, fails and duplicates requests, loses responses, and delivers some requests only after later ones. */
export function createUnreliableNetwork(random: Random) {
  const delayedRequests: (() => Promise<unknown>)[] = [];
  const deliveries: Promise<unknown>[] = [];

  const faults: RequestInterceptor[] = [
    (request) => Promise.reject(createNetworkError(request)),
    (request) => Promise.reject(createStatusError(request, 503, 'unavailable')),
    (request) => Promise.reject(createStatusError(request, 401, 'unauthorized')),
    loseResponse,
    async (request, send) => {
      await send();
      throw createStatusError(request, 502);
    },
    async (_request, send) => (await Promise.all([send(), send()]))[1],
    (request, send) => {
      delayedRequests.push(send);
      return Promise.reject(createNetworkError(request));
    },
  ];

  const interceptRequest: RequestInterceptor = (request, send) => {
    if (random.nextChance(25)) deliveries.push(Promise.allSettled([delayedRequests.shift()?.()]));
    return random.nextChance(FAULT_PERCENT) ? random.pickItem(faults)(request, send) : send();
  };

  return { interceptRequest, waitUntilDelivered: () => Promise.all(deliveries) };
}
