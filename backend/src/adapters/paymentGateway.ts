export interface PaymentReference {
  id: string;
  acquirerReference: string;
  /** Whole rupiah. */
  amount: number;
}

export interface QrRequest {
  paymentId: string;
  amount: number;
  expiresAt: Date;
}

export interface IssuedQr {
  acquirerReference: string;
  qrContent: string;
}

/** The acquirer's view of a payment. `closed` means cancelled or failed. */
export interface PaymentReport {
  status: 'pending' | 'paid' | 'closed' | 'refunded';
  /** Not every acquirer reports it. */
  paidAt?: Date;
}

export interface SignedNotification {
  path: string;
  timestamp: string;
  signature: string;
  rawBody: string;
}

export interface PaymentNotification extends PaymentReport {
  paymentId: string;
  amount: number;
}

export type RefundStatus = 'refunded' | 'pending';

/** The acquirer refused a request or did not answer. The message holds no credential. */
export class PaymentGatewayError extends Error {}

/** The asynchronous methods reject with a PaymentGatewayError. */
export interface PaymentGateway {
  generateQr(request: QrRequest): Promise<IssuedQr>;
  queryPayment(payment: PaymentReference): Promise<PaymentReport>;
  cancelQr(payment: PaymentReference): Promise<void>;
  /** Refunds the whole amount. `refundId` is the idempotency key. */
  refundPayment(payment: PaymentReference, refundId: string): Promise<RefundStatus>;
  /** @throws ApiError or ZodError if the signature or the body is invalid. */
  parseNotification(notification: SignedNotification): PaymentNotification;
}
