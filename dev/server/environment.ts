import { networkInterfaces } from 'node:os';

import type { z } from 'zod';

import { environmentSchema } from '../../backend/src/config/environment';
import { DEFAULT_DATABASE_URL } from './database';

const { shape } = environmentSchema;

export const devEnvironmentSchema = environmentSchema
  .pick({ HOST: true, PORT: true, LOG_LEVEL: true, GRAPH_CACHE_DIRECTORY: true })
  .extend({
    DATABASE_URL: shape.DATABASE_URL.default(DEFAULT_DATABASE_URL),
    MAP_DATA_DIRECTORY: shape.MAP_DATA_DIRECTORY.optional(),
    PUBLIC_URL: shape.PUBLIC_URL.optional(),
  });
export type DevEnvironment = z.infer<typeof devEnvironmentSchema>;

/** Defaults to this computer's LAN address, so that a share link opens on a phone. */
export function getPublicUrl({ PUBLIC_URL, HOST, PORT }: DevEnvironment): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return PUBLIC_URL ?? `http://${HOST ?? lanInterface?.address ?? 'localhost'}:${PORT}`;
}
