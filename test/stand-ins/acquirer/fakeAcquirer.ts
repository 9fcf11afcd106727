import { once } from 'node:events';
import { createServer } from 'node:http';

import express, { type Request } from 'express';

import type { Clock } from '../../../backend/src/adapters/clock';
import type { SnapConfig } from '../../../backend/src/adapters/snap/snapClient';
import { listenOnLoopback } from '../../support/loopback';
import { createAuthenticator, type Authenticator } from './authenticator';
import { createLedger, describeTransaction, MERCHANT_ID, type QrTransaction } from './ledger';
import { OPERATIONS, REPLIES, type Operation, type Reply } from './protocol';

/** `lostResponse` executes the request and drops the connection. The others only reply. */
export type Fault = 'lostResponse' | keyof typeof REPLIES;

type RequestBody = Record<string, unknown>;
type SendResponse = () => void;

interface FakeAcquirerOptions {
  clock: Clock;
  /** The full URL of the server's notification route. */
  notificationUrl: string;
  /** Pays every QR this long after its generation. Without it, only `confirmPayment` pays one. */
  confirmationDelayMs?: number;
}

/** A payment is identified by its QR content, which is all that a wallet app sees. */
export interface FakeAcquirer extends Pick<Authenticator, 'revokeTokens' | 'signNotification'> {
  /** The argument for `createSnapGateway`. */
  config: SnapConfig;
  /** Returns the request bodies since the last `reset`, optionally for one payment only. */
  listRequests(operation: Operation, qrContent?: string): RequestBody[];
  getTransaction(qrContent: string): QrTransaction;
  /** Pays the QR without a notification. As in a race, it also pays an expired or cancelled one. */
  recordPayment(qrContent: string): void;
  /** Pays the QR and notifies the server. */
  confirmPayment(qrContent: string): Promise<Response>;
  /** Fails the payment and notifies the server. */
  failPayment(qrContent: string): Promise<Response>;
  sendNotification(qrContent: string, fieldOverrides?: object): Promise<Response>;
  /** Applies to every request of `operation` until `reset`. */
  setFault(operation: Operation, fault: Fault): void;
  /** Resolves once the next request is executed, with a function that sends its response. */
  holdNextResponse(operation: Operation): Promise<SendResponse>;
  /** Clears the faults, holds and requests, and keeps the transactions. */
  reset(): void;
  stop(): Promise<void>;
}

/** Starts a local SNAP acquirer that checks signatures, for the production adapter to call. */
export async function startFakeAcquirer({
  clock,
  notificationUrl,
  confirmationDelayMs,
}: FakeAcquirerOptions): Promise<FakeAcquirer> {
  const authenticator = createAuthenticator();
  const ledger = createLedger(scheduleConfirmation);
  const requests: { operation: Operation; body: RequestBody }[] = [];
  const faults = new Map<Operation, Fault>();
  const holds = new Map<Operation, (sendResponse: SendResponse) => void>();
  const app = express().use(express.json());

  function scheduleConfirmation({ qrContent }: QrTransaction): void {
    if (confirmationDelayMs === undefined) return;
    // The server's polling finds a payment whose notification fails.
    const timer = setTimeout(
      () => confirmPayment(qrContent).catch(() => undefined),
      confirmationDelayMs,
    );
    timer.unref();
  }

  function getTransaction(qrContent: string): QrTransaction {
    const transaction = ledger.transactions.find((candidate) => candidate.qrContent === qrContent);
    if (!transaction) throw new Error(`No transaction has qrContent ${qrContent}`);
    return transaction;
  }

  function recordPayment(qrContent: string): void {
    const transaction = getTransaction(qrContent);
    if (transaction.paidAt) return;
    transaction.status = 'paid';
    transaction.paidAt = clock.getNow();
  }

  function confirmPayment(qrContent: string): Promise<Response> {
    recordPayment(qrContent);
    return sendNotification(qrContent);
  }

  function sendNotification(qrContent: string, fieldOverrides: object = {}): Promise<Response> {
    const fields = describeTransaction(getTransaction(qrContent));
    const body = JSON.stringify({ ...fields, ...fieldOverrides });
    const timestamp = clock.getNow().toISOString();
    const { pathname } = new URL(notificationUrl);
    const headers = {
      'Content-Type': 'application/json',
      'X-TIMESTAMP': timestamp,
      'X-SIGNATURE': authenticator.signNotification(pathname, body, timestamp),
    };
    return fetch(notificationUrl, { method: 'POST', headers, body });
  }

  function addRoute(operation: Operation, execute: (request: Request) => Reply): void {
    const { path, serviceCode } = OPERATIONS[operation];
    app.post(path, async (request, response) => {
      requests.push({ operation, body: request.body });
      const fault = faults.get(operation);
      if (fault === 'lostResponse') {
        execute(request);
        request.socket.destroy();
        return;
      }

      const reply: Reply = fault ? REPLIES[fault] : execute(request);
      const hold = holds.get(operation);
      holds.delete(operation);
      if (hold) await new Promise<void>((resolve) => hold(resolve));

      const { httpStatus, caseCode, message, fields } = reply;
      const responseCode = `${httpStatus}${serviceCode}${caseCode}`;
      response.status(httpStatus).json({ responseCode, responseMessage: message, ...fields });
    });
  }

  function addServiceRoute(operation: Operation, execute: (body: unknown) => Reply): void {
    addRoute(operation, (request) => authenticator.findRefusal(request) ?? execute(request.body));
  }

  addRoute('token', authenticator.issueToken);
  addServiceRoute('generate', ledger.generateQr);
  addServiceRoute('query', ledger.queryPayment);
  addServiceRoute('cancel', ledger.cancelQr);
  addServiceRoute('refund', ledger.refundPayment);
  const server = createServer(app);
  const baseUrl = await listenOnLoopback(server);

  return {
    config: { ...authenticator.credentials, baseUrl, merchantId: MERCHANT_ID },
    getTransaction,
    recordPayment,
    confirmPayment,
    sendNotification,
    revokeTokens: authenticator.revokeTokens,
    signNotification: authenticator.signNotification,
    listRequests(operation, qrContent) {
      const referenceNo = qrContent && getTransaction(qrContent).referenceNo;
      return requests
        .filter((request) => request.operation === operation)
        .map((request) => request.body)
        .filter((body) => !referenceNo || body.originalReferenceNo === referenceNo);
    },
    failPayment(qrContent) {
      getTransaction(qrContent).status = 'failed';
      return sendNotification(qrContent);
    },
    setFault: (operation, fault) => faults.set(operation, fault),
    holdNextResponse: (operation) => new Promise((resolve) => holds.set(operation, resolve)),
    reset() {
      faults.clear();
      holds.clear();
      requests.length = 0;
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
