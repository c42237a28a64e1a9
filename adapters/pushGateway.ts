/** A push carries no content: it only tells the device that the server has changes to pull. */
export interface PushMessage {
  reason: 'inboxMessage';
}

export interface PushGateway {
  /** Resolves to the device's push token, or to null when remote push is unavailable. */
  register(): Promise<string | null>;
  /** Returns the function that removes the listener. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
