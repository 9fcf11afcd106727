/** An ISO 8601 date and time in UTC. */
export type Timestamp = string;

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** Carries the server's clock in epoch milliseconds, so countdowns ignore the phone's clock. */
export const SERVER_TIME_HEADER = 'x-server-time';
