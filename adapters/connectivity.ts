/** Whether the device has a network. Only a request shows whether the server is reachable. */
export interface Connectivity {
  /** True while the state is unknown. */
  isConnected(): boolean;
  /** Calls `listener` when the state changes. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
