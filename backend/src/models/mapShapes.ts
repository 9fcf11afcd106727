import type { MultiLineString } from 'geojson';

import { insertInBatches } from './insertInBatches';
import { getOnlyRow } from './rows';
import type { Queryable, Transaction } from './transaction';

export interface MapShapeInput {
  layer: 'roads' | 'waterways' | 'areas';
  class: string;
  name: string | null;
  minZoom: number;
  /** The outlines, for a shape in the `areas` layer. */
  geometry: MultiLineString;
}

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

export async function replaceMapShapes(
  transaction: Transaction,
  shapes: MapShapeInput[],
): Promise<void> {
  await transaction.query('DELETE FROM map_shapes');
  // ST_BuildArea returns null for an outline that the extract's boundary has cut open.
  await insertInBatches(
    transaction,
    `WITH shapes AS MATERIALIZED (
       SELECT layer, class, name, "minZoom",
         CASE layer WHEN 'areas' THEN ST_BuildArea(ST_UnaryUnion(lines)) ELSE lines END AS shape
       FROM json_to_recordset($1)
         AS input (layer text, class text, name text, "minZoom" integer, geometry json),
         ST_GeomFromGeoJSON(geometry) AS lines
     )
     INSERT INTO map_shapes (layer, class, name, min_zoom, geometry)
     SELECT * FROM shapes WHERE shape IS NOT NULL`,
    shapes,
  );
  await transaction.query('ANALYZE map_shapes');
}

/** Returns a Mapbox Vector Tile, which is empty where the map has no shape. */
export async function renderTile(
  database: Queryable,
  { z, x, y }: TileCoordinates,
): Promise<Buffer> {
  // The ways of a street are merged because its name is drawn only along a line that is long enough.
  const result = await database.query<{ tile: Buffer }>(
    `WITH features AS (
       SELECT layer, class, name, ST_AsMVTGeom(
         ST_Transform(CASE layer
           WHEN 'areas' THEN ST_CollectionExtract(ST_Collect(geometry))
           ELSE ST_LineMerge(ST_CollectionExtract(ST_Collect(geometry))) END, 3857),
         ST_TileEnvelope($1, $2, $3)
       ) AS shape
       FROM map_shapes
       WHERE min_zoom <= $1
         AND geometry && ST_Transform(ST_TileEnvelope($1, $2, $3, margin => 0.03), 4326)
       GROUP BY layer, class, name, CASE layer WHEN 'areas' THEN geometry END
     ), layers AS (
       SELECT ST_AsMVT(feature, layer) AS content
       FROM features, LATERAL (SELECT class, name, shape) AS feature
       GROUP BY layer
     )
     SELECT coalesce(string_agg(content, ''), '') AS tile FROM layers`,
    [z, x, y],
  );
  return getOnlyRow(result).tile;
}
