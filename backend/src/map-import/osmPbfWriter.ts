import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';

import { PbfWriter } from 'pbf';

import type { OsmExtract, OsmNode, OsmRelation, OsmTags, OsmWay } from './osmExtract';

/** Field numbers of the messages in the format's fileformat.proto and osmformat.proto. */
const FIELDS = {
  blobHeader: { type: 1, dataSize: 3 },
  blob: { rawSize: 2, zlibData: 3 },
  headerBlock: { requiredFeatures: 4 },
  dataBlock: { stringTable: 1, group: 2 },
  stringTable: { entry: 1 },
  group: { node: 1, way: 3, relation: 4 },
  element: { id: 1, keys: 2, values: 3 },
  node: { lat: 8, lng: 9 },
  way: { nodeIds: 8 },
  relation: { roles: 8, memberIds: 9, memberTypes: 10 },
};
const MEMBER_TYPE_CODES = { node: 0, way: 1, relation: 2 };
const COORDINATE_UNITS_PER_DEGREE = 1e7;
const MAX_BLOCK_ELEMENT_COUNT = 8000;

/** Maps each string of a block to its index. */
type StringTable = Map<string, number>;
type WriteElement<Element> = (group: PbfWriter, element: Element, strings: StringTable) => void;

/** Writes `extract` as an ordinary .osm.pbf file, sorted by element type and then id. */
export async function writeOsmPbf(path: string, extract: OsmExtract): Promise<void> {
  const header = new PbfWriter();
  header.writeStringField(FIELDS.headerBlock.requiredFeatures, 'OsmSchema-V0.6');

  await writeFile(path, [
    encodeFileBlock('OSMHeader', header.finish()),
    ...encodeDataBlocks([...extract.nodes.values()], writeNode),
    ...encodeDataBlocks(extract.ways, writeWay),
    ...encodeDataBlocks(extract.relations, writeRelation),
  ]);
}

function encodeFileBlock(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const blobWriter = new PbfWriter();
  blobWriter.writeVarintField(FIELDS.blob.rawSize, content.length);
  blobWriter.writeBytesField(FIELDS.blob.zlibData, deflateSync(content));
  const blob = blobWriter.finish();

  const headerWriter = new PbfWriter();
  headerWriter.writeStringField(FIELDS.blobHeader.type, type);
  headerWriter.writeVarintField(FIELDS.blobHeader.dataSize, blob.length);
  const header = headerWriter.finish();

  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function* encodeDataBlocks<Element extends { id: number }>(
  elements: Element[],
  writeElement: WriteElement<Element>,
): Generator<Buffer> {
  const sortedElements = elements.toSorted((first, second) => first.id - second.id);
  for (let start = 0; start < sortedElements.length; start += MAX_BLOCK_ELEMENT_COUNT) {
    // The format reserves index 0 for the empty string.
    const strings: StringTable = new Map([['', 0]]);
    const group = new PbfWriter();
    for (const element of sortedElements.slice(start, start + MAX_BLOCK_ELEMENT_COUNT)) {
      writeElement(group, element, strings);
    }

    const block = new PbfWriter();
    writeMessage(block, FIELDS.dataBlock.stringTable, () => {
      for (const text of strings.keys()) block.writeStringField(FIELDS.stringTable.entry, text);
    });
    block.writeBytesField(FIELDS.dataBlock.group, group.finish());
    yield encodeFileBlock('OSMData', block.finish());
  }
}

function writeNode(group: PbfWriter, node: OsmNode, strings: StringTable): void {
  writeMessage(group, FIELDS.group.node, () => {
    group.writeSVarintField(FIELDS.element.id, node.id);
    writeTags(group, node.tags, strings);
    group.writeSVarintField(FIELDS.node.lat, Math.round(node.lat * COORDINATE_UNITS_PER_DEGREE));
    group.writeSVarintField(FIELDS.node.lng, Math.round(node.lng * COORDINATE_UNITS_PER_DEGREE));
  });
}

function writeWay(group: PbfWriter, way: OsmWay, strings: StringTable): void {
  writeMessage(group, FIELDS.group.way, () => {
    group.writeVarintField(FIELDS.element.id, way.id);
    writeTags(group, way.tags, strings);
    group.writePackedSVarint(FIELDS.way.nodeIds, encodeDeltas(way.nodeIds));
  });
}

function writeRelation(group: PbfWriter, relation: OsmRelation, strings: StringTable): void {
  const roles = relation.members.map((member) => internString(strings, member.role));
  const memberIds = relation.members.map((member) => member.id);
  const memberTypes = relation.members.map((member) => MEMBER_TYPE_CODES[member.type]);
  writeMessage(group, FIELDS.group.relation, () => {
    group.writeVarintField(FIELDS.element.id, relation.id);
    writeTags(group, relation.tags, strings);
    group.writePackedVarint(FIELDS.relation.roles, roles);
    group.writePackedSVarint(FIELDS.relation.memberIds, encodeDeltas(memberIds));
    group.writePackedVarint(FIELDS.relation.memberTypes, memberTypes);
  });
}

function writeTags(writer: PbfWriter, tags: OsmTags, strings: StringTable): void {
  const keys = Object.keys(tags).map((key) => internString(strings, key));
  const values = Object.values(tags).map((value) => internString(strings, value));
  writer.writePackedVarint(FIELDS.element.keys, keys);
  writer.writePackedVarint(FIELDS.element.values, values);
}

function writeMessage(writer: PbfWriter, field: number, writeFields: () => void): void {
  writer.writeMessage(field, writeFields, undefined);
}

function internString(strings: StringTable, text: string): number {
  const index = strings.get(text) ?? strings.size;
  strings.set(text, index);
  return index;
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}
