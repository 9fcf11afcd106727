import type { Coordinates } from '@jekpas/contracts';

export type OsmTags = Record<string, string>;

export interface OsmNode extends Coordinates {
  id: number;
  tags: OsmTags;
}

export interface OsmWay {
  id: number;
  /** In a clipped extract, some of these ids are missing from `OsmExtract.nodes`. */
  nodeIds: number[];
  tags: OsmTags;
}

export interface OsmRelation {
  id: number;
  members: { type: 'node' | 'way' | 'relation'; id: number; role: string }[];
  tags: OsmTags;
}

/** The OpenStreetMap elements in and around the service areas. */
export interface OsmExtract {
  nodes: Map<number, OsmNode>;
  ways: OsmWay[];
  relations: OsmRelation[];
}
