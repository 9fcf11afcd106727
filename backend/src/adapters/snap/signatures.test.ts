import { expect, it } from 'vitest';

import { formatAmount, formatTimestamp } from './messages';
import { signServiceRequest } from './signatures';

it('signs a service request like the reference vector', () => {
  const signature = signServiceRequest('test-secret', {
    path: '/v1.0/qr/qr-mpm-generate',
    accessToken: 'test-token',
    body: JSON.stringify({ partnerReferenceNo: 'order1', amount: formatAmount(13000) }),
    timestamp: formatTimestamp(new Date('2027-01-08T03:00:00Z')),
  });

  expect(signature).toBe(
    '22+hw/36sK0LTI5GGstlqoMbvcTr2y+lBNWVhD9tpcJW7Yxi3V9xmTwGCoLmqgAgGM24a1mGy2qWJuLwp/GRWg==',
  );
});
