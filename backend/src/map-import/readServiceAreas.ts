import { readFile } from 'node:fs/promises';

import { createTextSchema, MAX_TEXT_LENGTH } from '@jekpas/contracts';
import { z } from 'zod';

import type { ServiceAreaInput } from '../models/serviceAreas';
import { MapDataError } from './mapDataError';

const DEFAULT_MAX_KM = 15;
const POSITION_MESSAGE = 'Expected [longitude, latitude] in WGS 84 degrees, in that order';

const positionSchema = z
  .tuple(
    [
      z.number().refine((lng) => Math.abs(lng) <= 180, POSITION_MESSAGE),
      z.number().refine((lat) => Math.abs(lat) <= 90, POSITION_MESSAGE),
    ],
    z.number(),
  )
  .transform(([lng, lat]): [lng: number, lat: number] => [lng, lat]);

const ringSchema = z
  .array(positionSchema)
  .min(4)
  .refine((ring) => String(ring[0]) === String(ring.at(-1)), 'Ring must end at its first position');
const polygonSchema = z.array(ringSchema).min(1);

const geometrySchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
  ])
  .transform((geometry) => ({
    type: 'MultiPolygon' as const,
    coordinates: geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
  }));

// GIS tools change the case of column names, and export values as text and empty cells as null.
const propertiesSchema = z
  .record(z.string(), z.unknown(), 'Expected an object with cashAllowed')
  .transform((properties) => ({
    name: findProperty(properties, /^name$/i) ?? '',
    cashAllowed: findProperty(properties, /^cash_?allowed$/i) ?? '',
    maxKm: Number(findProperty(properties, /^max_?km$/i) || DEFAULT_MAX_KM),
  }))
  .pipe(
    z.object({
      name: createTextSchema(MAX_TEXT_LENGTH.placeLabel),
      cashAllowed: z.stringbool('Expected true or false'),
      maxKm: z.int32('Expected a whole number of kilometres above 0').positive(),
    }),
  );

const featureSchema = z
  .object({ properties: propertiesSchema, geometry: geometrySchema })
  .transform(({ properties, geometry }) => ({ ...properties, polygon: geometry }));

const fileSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(featureSchema).min(1),
});

export async function readServiceAreas(path: string): Promise<ServiceAreaInput[]> {
  const text = new TextDecoder().decode(await readFile(path));
  try {
    return fileSchema.parse(JSON.parse(text)).features;
  } catch (error) {
    // One mistake, such as swapped coordinates, raises an issue for every position.
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    const reason = issue ? `${z.core.toDotPath(issue.path)}: ${issue.message}` : String(error);
    throw new MapDataError(`${path} is invalid. ${reason}`);
  }
}

function findProperty(properties: Record<string, unknown>, keyPattern: RegExp): string | undefined {
  const value = Object.entries(properties).find(([key]) => keyPattern.test(key))?.[1];
  return value?.toString().trim();
}
