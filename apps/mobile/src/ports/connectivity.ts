export interface Connectivity {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
