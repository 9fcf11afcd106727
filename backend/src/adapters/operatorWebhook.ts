export interface OperatorWebhook {
  /** Rejects unless the operating team's endpoint has acknowledged `event`. */
  postEvent(event: object): Promise<void>;
}
