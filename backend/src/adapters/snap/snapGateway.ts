import { ApiError } from '../../utils/apiError';
import type { Clock } from '../clock';
import { PaymentGatewayError, type PaymentGateway, type PaymentReference } from '../paymentGateway';
import {
  formatAmount,
  formatReference,
  formatTimestamp,
  generateResponseSchema,
  notificationSchema,
  queryResponseSchema,
  responseSchema,
} from './messages';
import { hasValidSignature } from './signatures';
import { createSnapClient, parseSuccess, type SnapConfig } from './snapClient';

export const NOTIFICATION_PATH = '/v1.0/qr/qr-mpm-notify';
export const NOTIFICATION_ACKNOWLEDGEMENT = {
  responseCode: '2005200',
  responseMessage: 'Successful',
};

const GENERATE_SERVICE_CODE = '47';
/** 202: in progress. 409: the acquirer already has this partnerRefundNo. */
const PENDING_REFUND_CODE_PATTERN = /^(202|409)/;

function parseJsonBody(rawBody: string): unknown {
  try {
    return JSON.parse(rawBody);
  } catch {
    throw new ApiError(400, 'invalid_request', 'Request body is not valid JSON');
  }
}

/** QRIS through SNAP, Bank Indonesia's API standard. */
export function createSnapGateway(config: SnapConfig, clock: Clock): PaymentGateway {
  const client = createSnapClient(config, clock);
  const { merchantId } = config;

  function identifyPayment({ id, acquirerReference }: PaymentReference): Record<string, string> {
    return {
      originalReferenceNo: acquirerReference,
      originalPartnerReferenceNo: formatReference(id),
      merchantId,
    };
  }

  return {
    async generateQr({ paymentId, amount, expiresAt }) {
      const response = await client.post('/v1.0/qr/qr-mpm-generate', {
        partnerReferenceNo: formatReference(paymentId),
        amount: formatAmount(amount),
        merchantId,
        validityPeriod: formatTimestamp(expiresAt),
      });
      const { referenceNo, qrContent } = parseSuccess(response, generateResponseSchema);
      return { acquirerReference: referenceNo, qrContent };
    },

    async queryPayment(payment) {
      const response = await client.post('/v1.0/qr/qr-mpm-query', {
        ...identifyPayment(payment),
        serviceCode: GENERATE_SERVICE_CODE,
      });
      const result = parseSuccess(response, queryResponseSchema);
      if (result.latestTransactionStatus === 'paid' && result.amount !== payment.amount) {
        throw new PaymentGatewayError(`amount is ${result.amount}, expected ${payment.amount}`);
      }
      return { status: result.latestTransactionStatus, paidAt: result.paidTime };
    },

    async cancelQr(payment) {
      const response = await client.post('/v1.0/qr/qr-mpm-cancel', {
        ...identifyPayment(payment),
        reason: 'Payment timeout',
      });
      parseSuccess(response, responseSchema);
    },

    async refundPayment(payment, refundId) {
      const response = await client.post('/v1.0/qr/qr-mpm-refund', {
        ...identifyPayment(payment),
        partnerRefundNo: formatReference(refundId),
        refundAmount: formatAmount(payment.amount),
        reason: 'Order not fulfilled',
      });
      if (PENDING_REFUND_CODE_PATTERN.test(response.responseCode)) return 'pending';
      parseSuccess(response, responseSchema);
      return 'refunded';
    },

    parseNotification(notification) {
      if (!hasValidSignature(config.acquirerPublicKey, notification)) {
        throw new ApiError(401, 'unauthorized', 'X-SIGNATURE does not match the request');
      }
      const body = notificationSchema.parse(parseJsonBody(notification.rawBody));
      return {
        paymentId: body.originalPartnerReferenceNo,
        amount: body.amount,
        status: body.latestTransactionStatus,
        paidAt: body.paidTime,
      };
    },
  };
}
