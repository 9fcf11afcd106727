import { addHours } from 'date-fns';
import { z } from 'zod';

import type { PaymentReport } from '../paymentGateway';

const JAKARTA_UTC_OFFSET_HOURS = 7;

/** Formats like `2027-01-08T10:00:00+07:00`. */
export function formatTimestamp(time: Date): string {
  return addHours(time, JAKARTA_UTC_OFFSET_HOURS)
    .toISOString()
    .replace(/\.\d+Z$/, '+07:00');
}

export function formatAmount(rupiah: number): { value: string; currency: 'IDR' } {
  return { value: rupiah.toFixed(2), currency: 'IDR' };
}

/** A reference has at most 32 alphanumeric characters. PostgreSQL reads this form as a uuid too. */
export function formatReference(uuid: string): string {
  return uuid.replaceAll('-', '');
}

const statusCodeSchema = z.enum(['00', '01', '02', '03', '04', '05', '06', '07']);

const STATUSES: Record<z.infer<typeof statusCodeSchema>, PaymentReport['status']> = {
  '00': 'paid',
  '01': 'pending',
  '02': 'pending',
  '03': 'pending',
  '04': 'refunded',
  '05': 'closed',
  '06': 'closed',
  // "Not found", which some acquirers return until a QR is paid.
  '07': 'pending',
};

const amountSchema = z
  .object({ value: z.string().regex(/^\d+(\.\d+)?$/), currency: z.literal('IDR') })
  .transform(({ value }) => Number(value));

const transactionSchema = z.object({
  latestTransactionStatus: statusCodeSchema.transform((statusCode) => STATUSES[statusCode]),
  // Before payment, this field and a query's amount can be missing, null or empty.
  paidTime: z.iso
    .datetime({ offset: true })
    .transform((timestamp) => new Date(timestamp))
    .optional()
    .catch(undefined),
});

export const responseSchema = z.looseObject({
  /** The HTTP status, a service code and a case code: `200`, `47`, `00`. */
  responseCode: z.string(),
  responseMessage: z.string().catch(''),
});
export type SnapResponse = z.infer<typeof responseSchema>;

export const tokenResponseSchema = z.object({
  accessToken: z.string(),
  expiresIn: z.coerce.number(),
});

export const generateResponseSchema = z.object({
  referenceNo: z.string().min(1),
  qrContent: z.string().min(1),
});

export const queryResponseSchema = transactionSchema.extend({
  amount: amountSchema.optional().catch(undefined),
});

export const notificationSchema = transactionSchema.extend({
  originalPartnerReferenceNo: z.hex().length(32),
  amount: amountSchema,
});
