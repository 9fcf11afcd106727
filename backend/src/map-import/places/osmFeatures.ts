import { convertToLngLat } from '@jekpas/contracts';
import type { MultiLineString, Point, Position } from 'geojson';

import type { OsmExtract, OsmTags, OsmWay } from '../osmExtract';

export interface OsmFeature {
  /** Such as way/123. */
  osmId: string;
  tags: OsmTags;
  /** An area is given as its outlines, from which PostGIS builds the polygon. */
  geometry: Point | MultiLineString;
}

/** Splits `way` where the extract lacks its nodes, so that no line is drawn across the gap. */
function listLines({ nodes }: OsmExtract, way: OsmWay): Position[][] {
  const lines: Position[][] = [[]];
  for (const nodeId of way.nodeIds) {
    const node = nodes.get(nodeId);
    if (node) lines.at(-1)?.push(convertToLngLat(node));
    else lines.push([]);
  }
  return lines.filter((line) => line.length > 1);
}

/** Yields the named nodes, and the ways and multipolygons of `extract`. */
export function* listFeatures(extract: OsmExtract): Generator<OsmFeature> {
  for (const node of extract.nodes.values()) {
    if (!node.tags.name) continue;
    const coordinates = convertToLngLat(node);
    yield { osmId: `node/${node.id}`, tags: node.tags, geometry: { type: 'Point', coordinates } };
  }

  const waysById = new Map(extract.ways.map((way) => [way.id, way]));
  const multipolygons = extract.relations.filter(({ tags }) => tags.type === 'multipolygon');
  const elements = [
    ...extract.ways.map((way) => ({ osmId: `way/${way.id}`, tags: way.tags, ways: [way] })),
    ...multipolygons.map(({ id, tags, members }) => ({
      osmId: `relation/${id}`,
      tags,
      ways: members
        .filter((member) => member.type === 'way')
        .flatMap((member) => waysById.get(member.id) ?? []),
    })),
  ];
  for (const { osmId, tags, ways } of elements) {
    const coordinates = ways.flatMap((way) => listLines(extract, way));
    if (coordinates.length === 0) continue;
    yield { osmId, tags, geometry: { type: 'MultiLineString', coordinates } };
  }
}
