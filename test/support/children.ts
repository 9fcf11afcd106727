import type { Child, ChildInput } from '@jekpas/contracts';

import type { Customer } from './callers';

export async function createChild(
  customer: Customer,
  schoolId: string,
  overrides: Partial<ChildInput> = {},
): Promise<Child> {
  const input = { nickname: 'Dika', grade: '4B', schoolId, ...overrides };
  const response = await customer.post('/children', input).expect(201);
  return response.body;
}
