import { MINUTE_MS } from '@jekpas/contracts';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

import type { Dependencies } from '../dependencies';
import { renderTile, type TileCoordinates } from '../models/mapShapes';

export const MIN_TILE_ZOOM = 9;
/** A map that zooms in further magnifies these tiles. */
export const MAX_TILE_ZOOM = 15;
export const TILE_TTL_MS = 10 * MINUTE_MS;
const MAX_CACHE_BYTES = 32 * 2 ** 20;
const CACHE_ENTRY_OVERHEAD_BYTES = 512;
/** Tiles need no token, so they must not be able to occupy the whole connection pool. */
const MAX_CONCURRENT_RENDERS = 2;

export type LoadTile = (coordinates: TileCoordinates) => Promise<Buffer>;

export function createTileLoader({ database }: Dependencies): LoadTile {
  const limitConcurrency = pLimit(MAX_CONCURRENT_RENDERS);
  const cache = new LRUCache<string, Buffer, TileCoordinates>({
    ttl: TILE_TTL_MS,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (tile) => tile.length + CACHE_ENTRY_OVERHEAD_BYTES,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleTile, { context }) => limitConcurrency(renderTile, database, context),
  });
  return ({ z, x, y }) => cache.forceFetch(`${z}/${x}/${y}`, { context: { z, x, y } });
}
