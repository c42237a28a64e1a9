export interface AppStateAdapter {
  /** Calls `listener` when the app enters or leaves the foreground. Returns the function that unsubscribes. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
