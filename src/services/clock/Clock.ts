export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  /** Reports each midnight in Japan that passes while the app is running. */
  onNewDay(listener: () => void): () => void;
}
