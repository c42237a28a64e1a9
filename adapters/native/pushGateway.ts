import type { PushGateway } from '@/adapters/pushGateway';

/** The release uses no push vendor. Messages arrive with the sync on launch, foreground and pull-to-refresh. */
export const nativePushGateway: PushGateway = {
  register: () => Promise.resolve(null),
  onMessage: () => () => undefined,
};
