import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';

import { MINUTE_MS } from '@jekpas/contracts';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { startFakeAcquirer } from '../../../../test/stand-ins/acquirer/fakeAcquirer';
import { createManualClock } from '../../../../test/stand-ins/manualClock';
import { PaymentGatewayError, type PaymentGateway } from '../paymentGateway';
import { createSnapGateway } from './snapGateway';

const clock = createManualClock();
const acquirer = await startFakeAcquirer({ clock, notificationUrl: '' });
let gateway: PaymentGateway;

beforeEach(() => {
  acquirer.reset();
  gateway = createSnapGateway(acquirer.config, clock);
});
afterAll(() => acquirer.stop());

async function generatePayment() {
  const id = randomUUID();
  const qr = await gateway.generateQr({ paymentId: id, amount: 13000, expiresAt: clock.getNow() });
  return { id, amount: 13000, ...qr };
}

describe('the access token', () => {
  it('is requested once for concurrent and later calls', async () => {
    await Promise.all([generatePayment(), generatePayment()]);
    await generatePayment();

    expect(acquirer.listRequests('token')).toHaveLength(1);
  });

  it('is requested again after expiresIn', async () => {
    await generatePayment();
    clock.advanceBy(15 * MINUTE_MS);

    await generatePayment();

    expect(acquirer.listRequests('token')).toHaveLength(2);
  });

  it('is replaced when the acquirer has revoked it', async () => {
    const payment = await generatePayment();
    acquirer.revokeTokens();

    expect(await gateway.queryPayment(payment)).toEqual({ status: 'pending' });
  });

  it('is replaced only once in a call', async () => {
    acquirer.setFault('generate', 'invalidToken');

    await expect(generatePayment()).rejects.toThrow('responseCode 4014701');

    expect(acquirer.listRequests('generate')).toHaveLength(2);
  });

  it('is requested again after a failed token request', async () => {
    acquirer.setFault('token', 'serverError');
    await expect(generatePayment()).rejects.toThrow('responseCode 5007301');
    acquirer.reset();

    expect(await generatePayment()).toHaveProperty('qrContent');
  });
});

describe('a gateway call', () => {
  it('accepts a baseUrl with a trailing slash', async () => {
    const baseUrl = `${acquirer.config.baseUrl}/`;
    gateway = createSnapGateway({ ...acquirer.config, baseUrl }, clock);

    expect(await generatePayment()).toHaveProperty('qrContent');
  });

  it('rejects when clientSecret is wrong', async () => {
    gateway = createSnapGateway({ ...acquirer.config, clientSecret: 'wrong' }, clock);

    await expect(generatePayment()).rejects.toThrow('responseCode 4014700');
  });

  it('rejects when the acquirer does not answer within timeoutMs', async () => {
    gateway = createSnapGateway({ ...acquirer.config, timeoutMs: 20 }, clock);
    void acquirer.holdNextResponse('token');

    await expect(generatePayment()).rejects.toEqual(
      new PaymentGatewayError('POST /v1.0/access-token/b2b failed: timeout of 20 ms exceeded'),
    );
  });

  it('rejects a success response without a QR', async () => {
    acquirer.setFault('generate', 'success');

    await expect(generatePayment()).rejects.toThrow('invalid fields: referenceNo, qrContent');
  });

  it('rejects a query result that is paid with another amount', async () => {
    const payment = await generatePayment();
    acquirer.recordPayment(payment.qrContent);

    const query = gateway.queryPayment({ ...payment, amount: 15000 });

    await expect(query).rejects.toThrow('amount is 13000, expected 15000');
  });

  it('reports a repeated refund as pending', async () => {
    const payment = await generatePayment();
    const refundId = randomUUID();
    acquirer.recordPayment(payment.qrContent);
    await gateway.refundPayment(payment, refundId);

    expect(await gateway.refundPayment(payment, refundId)).toBe('pending');
  });

  it('rejects without the access token when the connection drops', async () => {
    acquirer.setFault('generate', 'lostResponse');

    const error = await generatePayment().catch((reason: unknown) => reason);

    expect(error).toBeInstanceOf(PaymentGatewayError);
    expect(inspect(error, { depth: null })).not.toContain('Bearer');
  });
});
