import type { PushGateway, PushMessage } from '@/adapters/pushGateway';

declare global {
  /** Emits a test push. Call it from the JavaScript debugger's console or from an end-to-end test. */
  var emitTestPush: (() => void) | undefined;
}

export interface FakePushGateway extends PushGateway {
  emitMessage(): void;
}

export function createFakePushGateway(): FakePushGateway {
  const listeners = new Set<(message: PushMessage) => void>();
  return {
    register: () => Promise.resolve('fake-push-token'),
    onMessage(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitMessage() {
      listeners.forEach((listener) => listener({ reason: 'inboxMessage' }));
    },
  };
}

export const fakePushGateway = createFakePushGateway();

globalThis.emitTestPush = fakePushGateway.emitMessage;
