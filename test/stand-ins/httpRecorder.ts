import { once } from 'node:events';
import { createServer } from 'node:http';

import express, { type Request } from 'express';

import { listenOnLoopback } from '../support/loopback';

const ACCEPTED_STATUS = 202;

export interface HttpRecorder {
  url: string;
  requests: Pick<Request, 'headers' | 'query' | 'body'>[];
  /** Sets the status of later responses. With a promise, they wait until it resolves. */
  setStatus(status: number | Promise<number>): void;
  /** Leaves later requests unanswered, until `setStatus` or `reset`. */
  stopResponding(): void;
  reset(): void;
  stop(): Promise<void>;
}

/** Stands in for the SMS gateway or the operator webhook. It answers 202 by default. */
export async function startHttpRecorder(): Promise<HttpRecorder> {
  const requests: HttpRecorder['requests'] = [];
  let status: number | Promise<number> = ACCEPTED_STATUS;

  const app = express().use(express.json(), async ({ headers, query, body }, response) => {
    requests.push({ headers, query, body });
    response.sendStatus(await status);
  });
  const server = createServer(app);

  return {
    url: await listenOnLoopback(server),
    requests,
    setStatus(nextStatus) {
      status = nextStatus;
    },
    stopResponding() {
      status = new Promise(() => undefined);
    },
    reset() {
      status = ACCEPTED_STATUS;
      requests.length = 0;
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
