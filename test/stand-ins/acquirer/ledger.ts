import { randomBytes } from 'node:crypto';

import { z } from 'zod';

import { REPLIES, STATUS_CODES, type Reply } from './protocol';
import { buildQrisPayload } from './qrisPayload';

export const MERCHANT_ID = 'test-merchant';

const referenceSchema = z.string().regex(/^[A-Za-z0-9]{1,32}$/);
const amountSchema = z
  .object({ value: z.string().regex(/^\d+\.00$/), currency: z.literal('IDR') })
  .transform(({ value }) => Number(value));
const merchantSchema = z.object({ merchantId: z.literal(MERCHANT_ID) });
const generateSchema = merchantSchema.extend({
  partnerReferenceNo: referenceSchema,
  amount: amountSchema,
  validityPeriod: z.iso.datetime({ offset: true }),
});
const originalSchema = merchantSchema.extend({
  originalReferenceNo: referenceSchema,
  originalPartnerReferenceNo: referenceSchema,
});
const querySchema = originalSchema.extend({ serviceCode: z.literal('47') });
const cancelSchema = originalSchema.extend({ reason: z.string() });
const refundSchema = cancelSchema.extend({
  partnerRefundNo: referenceSchema,
  refundAmount: amountSchema,
});

export interface QrTransaction {
  referenceNo: string;
  partnerReferenceNo: string;
  qrContent: string;
  amount: number;
  validityPeriod: string;
  status: Exclude<keyof typeof STATUS_CODES, 'notFound'>;
  paidAt?: Date;
  /** A new partnerRefundNo is paid out again, so that a test can detect a doubled refund. */
  refunds: { partnerRefundNo: string; amount: number }[];
}

/** The request handlers throw a ZodError for an invalid body. */
export interface Ledger {
  transactions: QrTransaction[];
  generateQr(body: unknown): Reply;
  queryPayment(body: unknown): Reply;
  cancelQr(body: unknown): Reply;
  refundPayment(body: unknown): Reply;
}

/** Returns the fields that a query response and a notification share. */
export function describeTransaction(transaction: QrTransaction): object {
  return {
    originalReferenceNo: transaction.referenceNo,
    originalPartnerReferenceNo: transaction.partnerReferenceNo,
    latestTransactionStatus: STATUS_CODES[transaction.status],
    amount: { value: `${transaction.amount}.00`, currency: 'IDR' },
    paidTime: transaction.paidAt,
  };
}

export function createLedger(onGenerate: (transaction: QrTransaction) => void): Ledger {
  const transactions: QrTransaction[] = [];

  function findOriginal(request: z.infer<typeof originalSchema>): QrTransaction | undefined {
    return transactions.find(
      ({ referenceNo, partnerReferenceNo }) =>
        referenceNo === request.originalReferenceNo &&
        partnerReferenceNo === request.originalPartnerReferenceNo,
    );
  }

  return {
    transactions,

    generateQr(body) {
      const request = generateSchema.parse(body);
      if (transactions.some((other) => other.partnerReferenceNo === request.partnerReferenceNo)) {
        return REPLIES.duplicate;
      }
      const referenceNo = randomBytes(10).toString('hex');
      const fields = { referenceNo, qrContent: buildQrisPayload(referenceNo, request.amount) };
      const transaction: QrTransaction = { ...request, ...fields, status: 'pending', refunds: [] };
      transactions.push(transaction);
      onGenerate(transaction);
      return { ...REPLIES.success, fields };
    },

    queryPayment(body) {
      const transaction = findOriginal(querySchema.parse(body));
      const fields = transaction
        ? describeTransaction(transaction)
        : { latestTransactionStatus: STATUS_CODES.notFound };
      return { ...REPLIES.success, fields };
    },

    cancelQr(body) {
      const transaction = findOriginal(cancelSchema.parse(body));
      if (transaction?.status !== 'pending') return REPLIES.invalidStatus;
      transaction.status = 'cancelled';
      return REPLIES.success;
    },

    refundPayment(body) {
      const { partnerRefundNo, refundAmount, ...original } = refundSchema.parse(body);
      const transaction = findOriginal(original);
      if (!transaction?.paidAt) return REPLIES.invalidStatus;
      if (transaction.refunds.some((refund) => refund.partnerRefundNo === partnerRefundNo)) {
        return REPLIES.duplicate;
      }
      transaction.refunds.push({ partnerRefundNo, amount: refundAmount });
      transaction.status = 'refunded';
      return REPLIES.success;
    },
  };
}
