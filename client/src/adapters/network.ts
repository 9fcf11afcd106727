export interface NetworkMonitor {
  /**
   * Reports that the connection may have been lost or restored. The system's own verdict is often
   * stale, so it is not passed on. Returns a function that removes `listener`.
   */
  onChange(listener: () => void): () => void;
}
