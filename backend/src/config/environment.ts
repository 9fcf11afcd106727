import { createPrivateKey, createPublicKey, type KeyObject } from 'node:crypto';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { SetupError } from './setupError';

const DEFAULT_PORT = 4000;
const MAX_PORT = 65_535;
const MIN_SECRET_LENGTH = 32;
const DEFAULT_GRAPH_CACHE_DIRECTORY = fileURLToPath(
  new URL('../../../.data/graphs', import.meta.url),
);

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'expected an http or https URL' });
const wholeNumberSchema = z.string().regex(/^\d+$/, 'expected a whole number').transform(Number);
// npm runs a script in its package's directory, and sets INIT_CWD to the directory it was run in.
const directorySchema = z.string().transform((path) => resolve(process.env.INIT_CWD ?? '', path));

function createRsaKeySchema(createKey: (pem: string) => KeyObject): z.ZodString {
  function isRsaKey(pem: string): boolean {
    try {
      return createKey(pem).asymmetricKeyType === 'rsa';
    } catch {
      return false;
    }
  }
  // Many hosts allow only one line in a variable.
  const restoreLineBreaks = (pem: string): string => pem.replaceAll('\\n', '\n');
  return z
    .string()
    .overwrite(restoreLineBreaks)
    .refine(isRsaKey, 'expected an RSA key in PEM format');
}

/** docs/deployment.md describes each variable. */
export const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
  HOST: z.string().optional(),
  PORT: wholeNumberSchema.pipe(z.number().min(1).max(MAX_PORT)).default(DEFAULT_PORT),
  PUBLIC_URL: httpUrlSchema.overwrite((url) => url.replace(/\/+$/, '')),
  TRUSTED_PROXY_COUNT: wholeNumberSchema,
  SIGN_IN_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `expected at least ${MIN_SECRET_LENGTH} characters`),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  MAP_DATA_DIRECTORY: directorySchema,
  GRAPH_CACHE_DIRECTORY: directorySchema.default(DEFAULT_GRAPH_CACHE_DIRECTORY),
  OPERATOR_WEBHOOK_URL: httpUrlSchema,
  KANNEL_URL: httpUrlSchema,
  KANNEL_USERNAME: z.string(),
  KANNEL_PASSWORD: z.string(),
  KANNEL_SENDER_ID: z.string(),
  SNAP_BASE_URL: httpUrlSchema,
  SNAP_CLIENT_ID: z.string(),
  SNAP_CLIENT_SECRET: z.string(),
  SNAP_PRIVATE_KEY: createRsaKeySchema(createPrivateKey),
  SNAP_ACQUIRER_PUBLIC_KEY: createRsaKeySchema(createPublicKey),
  SNAP_PARTNER_ID: z.string(),
  SNAP_MERCHANT_ID: z.string(),
  SNAP_CHANNEL_ID: z.string(),
});
export type Environment = z.infer<typeof environmentSchema>;

/**
 * An empty variable counts as not set.
 * @throws SetupError that names every missing or invalid variable, and none of the values.
 */
export function readEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  variables: NodeJS.ProcessEnv = process.env,
): z.infer<Schema> {
  const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = schema.safeParse(setVariables);
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in setVariables ? `${name} is invalid: ${message}` : `${name} is not set`;
  });
  throw new SetupError(lines.join('\n'));
}
