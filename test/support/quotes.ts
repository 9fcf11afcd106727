import type { Quote, QuoteInput } from '@jekpas/contracts';

import type { HttpClient } from './callers';
import { HOME, MARKET } from './places';

export async function createQuote(
  customer: HttpClient,
  overrides: Partial<QuoteInput> = {},
): Promise<Quote> {
  const input = { pickup: HOME, dropoff: MARKET, ...overrides };
  const response = await customer.post('/quote', input).expect(200);
  return response.body;
}
