import { MAX_TEXT_LENGTH } from '@jekpas/contracts';
import { describe, expect, it } from 'vitest';

import { createHttpClient } from '../support/callers';
import { setUpServer } from '../support/setUpServer';
import { createScenario, ROUTES } from './routeTable';

const INVALID_VALUES = {
  'an array': [1, 2],
  'a NUL character': 'a\0b',
  'a long text': 'a'.repeat(2001),
};

const server = await setUpServer();
const { owners, sendRequest } = await createScenario(server);

function sendAsOwner(route) {
  return sendRequest(owners[route.role] ?? createHttpClient(server), route);
}

function listFieldPaths(input = {}) {
  return Object.entries(input).flatMap(([key, value]) =>
    typeof value === 'object' ? Object.keys(value).map((innerKey) => `${key}.${innerKey}`) : key,
  );
}

function replaceField(route, fieldPath, value) {
  const [key, innerKey] = fieldPath.split('.');
  return {
    ...route,
    input: { ...route.input, [key]: innerKey ? { ...route.input[key], [innerKey]: value } : value },
  };
}

async function expectFieldError(route, fieldPath, value) {
  const response = await sendAsOwner(replaceField(route, fieldPath, value));

  expect(response.status).toBe(400);
  expect(response.body.error.message).toContain(fieldPath);
}

describe.each(ROUTES.filter(({ input }) => input))('$method $path', (route) => {
  describe.each(listFieldPaths(route.input))('names %s', (fieldPath) => {
    it.each(Object.entries(INVALID_VALUES))('when it is %s', (_name, value) =>
      expectFieldError(route, fieldPath, value),
    );

    if (/(lat|lng)$/.test(fieldPath))
      it('when it is out of range', () => expectFieldError(route, fieldPath, 181));
  });
});

describe.each(ROUTES.filter(({ path }) => path.includes(':')))('$method $path', (route) => {
  it.each(['123', '%00', '%E0%A4'])('refuses id %s', async (id) => {
    const response = await sendAsOwner({ ...route, path: route.path.replace(/:\w+/, id) });

    expect(response.body.error.code).toBe('invalid_request');
  });
});

describe.each(ROUTES.filter(({ method, input }) => method !== 'get' && input))(
  '$method $path',
  (route) => {
    it('refuses a body over 32 kB', async () => {
      const response = await sendAsOwner(replaceField(route, 'padding', 'a'.repeat(40_000)));

      expect(response.body.error.code).toBe('payload_too_large');
    });

    it('refuses a body that is not JSON', async () => {
      const response = await sendAsOwner(route).serialize(() => '{"a":');

      expect(response.body.error.code).toBe('invalid_request');
    });
  },
);

describe.each([
  ['/me', 'name', MAX_TEXT_LENGTH.personName],
  ['/quote', 'pickup.landmarkNote', MAX_TEXT_LENGTH.landmarkNote],
  ['/addresses', 'name', MAX_TEXT_LENGTH.addressName],
  ['/children', 'nickname', MAX_TEXT_LENGTH.nickname],
  ['/threads/:threadId/messages', 'text', MAX_TEXT_LENGTH.message],
  ['/feedback', 'text', MAX_TEXT_LENGTH.feedback],
])('%s, field %s', (path, fieldPath, maxLength) => {
  const route = ROUTES.find((candidate) => candidate.path === path && candidate.method !== 'get');

  it(`stores ${maxLength} emoji whole`, async () => {
    const response = await sendAsOwner(replaceField(route, fieldPath, '🛵'.repeat(maxLength)));

    expect(response.text).toContain('🛵'.repeat(maxLength));
  });

  it('refuses one more', () => expectFieldError(route, fieldPath, '🛵'.repeat(maxLength + 1)));
});
