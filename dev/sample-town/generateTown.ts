import type { OsmTags } from '../../backend/src/map-import/osmExtract';
import {
  ESTATE_POINT,
  MAIN_ROADS,
  RIVER,
  RIVER_BANKS,
  TOLL_ROAD,
  TOWN_HALVES,
  type Road,
} from './layout';
import { ALLEY_NUMERALS, COMMON_NAMES, NEIGHBORHOOD_NAMES, PLACE_TYPES, ROAD_NAMES } from './names';
import * as plane from './plane';
import type { Point, Polygon, Segment } from './plane';
import { createRandom, type Random } from './random';

export interface Town {
  roads: Road[];
  areas: { polygon: Polygon; tags: OsmTags }[];
  points: { point: Point; tags: OsmTags }[];
}

const SEED = 20_260_417;
const MAX_DISTRICT_HECTARES = 95;
const MAX_NEIGHBORHOOD_HECTARES = 55;
const MAX_BLOCK_HECTARES = 8;
/** Beyond this distance from the center, more and more blocks are rice fields. */
const URBAN_RADIUS_METERS = 2500;
const OUTSKIRTS_WIDTH_METERS = 1300;
const PLACE_SETBACK_METERS = 16;

function createPerpendicular(edge: Segment, fraction: number, skewAngle = 0): Segment {
  const origin = plane.interpolatePoint(edge, fraction);
  return [origin, plane.movePoint(origin, plane.getNormalAngle(edge) + skewAngle, 1)];
}

/** Splits `polygon` across its longest edge, with a road on each cut, until the parts are small. */
function subdividePolygon(
  random: Random,
  polygon: Polygon,
  maxHectares: number,
  addRoad: (segment: Segment) => void,
): Polygon[] {
  if (plane.measureHectares(polygon) <= maxHectares) return [polygon];
  const edge = plane.findLongestEdge(polygon);
  const line = createPerpendicular(
    edge,
    random.drawNumber(0.35, 0.65),
    random.drawNumber(-0.15, 0.15),
  );
  const { parts, chord } = plane.splitPolygon(polygon, line);
  if (chord) addRoad(chord);
  return parts.flatMap((part) => subdividePolygon(random, part, maxHectares, addRoad));
}

/** Fills `block` with parallel alleys, some of them dead ends. */
function addAlleys(town: Town, random: Random, block: Polygon): void {
  const longEdges = plane.listEdges(block).filter((edge) => plane.measureLength(edge) > 110);
  const edge = random.drawItem([plane.findLongestEdge(block), ...longEdges]);
  const gapCount = Math.round(plane.measureLength(edge) / random.drawNumber(36, 58));
  const numerals = ALLEY_NUMERALS.slice(0, Math.max(gapCount - 1, 0));
  const name = random.drawUniqueName(ROAD_NAMES.alley);
  numerals.forEach((numeral, index) => {
    const fraction = (index + random.drawNumber(0.85, 1.15)) / (numerals.length + 1);
    const line = createPerpendicular(edge, fraction, random.drawNumber(-0.04, 0.04));
    const { chord } = plane.splitPolygon(block, line);
    if (!chord) return;
    const deadEnd = plane.interpolatePoint(chord, random.drawNumber(0.3, 0.7));
    town.roads.push({
      segment: random.drawBoolean(0.3) ? [random.drawItem(chord), deadEnd] : chord,
      tags: { highway: 'living_street', name: `${name} ${numeral}` },
    });
  });
}

function addBlock(town: Town, random: Random, block: Polygon): void {
  const { x, y } = plane.getCenter(block);
  const polygon = plane.scalePolygon(block, 0.9);
  if (random.drawBoolean((Math.hypot(x, y) - URBAN_RADIUS_METERS) / OUTSKIRTS_WIDTH_METERS)) {
    town.areas.push({ polygon, tags: { landuse: 'farmland' } });
  } else if (random.drawBoolean(0.05)) {
    const name = `${random.drawItem(['Taman', 'Lapangan'])} ${random.drawItem(COMMON_NAMES)}`;
    town.areas.push({ polygon, tags: { leisure: 'park', name } });
  } else {
    addAlleys(town, random, block);
  }
}

/** An avenue with cul-de-sacs. Its back gate is private, so it is no shortcut. */
function addEstate(town: Town, block: Polygon): void {
  const { chord } = plane.splitPolygon(
    block,
    createPerpendicular(plane.findLongestEdge(block), 0.5),
  );
  if (!chord) return;
  const gate = plane.interpolatePoint(chord, 0.92);
  const tags = { highway: 'residential', name: 'Jalan Griya Asri' };
  town.roads.push({ segment: [chord[0], gate], tags }, { segment: [gate, chord[1]], tags });
  for (const fraction of [0.25, 0.5, 0.75]) {
    const line = createPerpendicular(chord, fraction);
    const segment = plane.splitPolygon(plane.scalePolygon(block, 0.8), line).chord;
    if (segment) town.roads.push({ segment, tags });
  }
  town.points.push({ point: gate, tags: { barrier: 'gate', access: 'private' } });
  town.areas.push({
    polygon: plane.scalePolygon(block, 0.9),
    tags: { landuse: 'residential', name: 'Perumahan Griya Asri' },
  });
}

/** Adds the streets and places of a neighborhood and returns its blocks. */
function addNeighborhood(town: Town, random: Random, polygon: Polygon, name: string): Polygon[] {
  const blocks = subdividePolygon(random, polygon, MAX_BLOCK_HECTARES, (segment) => {
    const oneway = random.drawBoolean(0.08) ? 'yes' : 'no';
    const streetName = random.drawUniqueName(ROAD_NAMES.street);
    town.roads.push({ segment, tags: { highway: 'residential', name: streetName, oneway } });
  });
  town.points.push({ point: plane.getCenter(polygon), tags: { place: 'neighbourhood', name } });
  for (const { probability, prefixes, names = [name], tags } of PLACE_TYPES) {
    if (!random.drawBoolean(probability)) continue;
    const edge = random.drawItem(plane.listEdges(random.drawItem(blocks)));
    const roadside = plane.interpolatePoint(edge, random.drawNumber(0.15, 0.85));
    town.points.push({
      point: plane.movePoint(roadside, plane.getNormalAngle(edge), PLACE_SETBACK_METERS),
      tags: { ...tags, name: `${random.drawItem(prefixes)} ${random.drawItem(names)}` },
    });
  }
  return blocks;
}

function createBoundaryRoad(segment: Segment): Road {
  const [from, to] = segment;
  const name = `Jalan ${from.x === to.x ? 'Tanggul' : 'Lingkar'} ${from.x < 0 ? 'Barat' : 'Timur'}`;
  return { segment, tags: { highway: 'tertiary', name } };
}

/** Divides the town into sectors, districts, neighborhoods and blocks, with a road on every cut. */
export function generateTown(): Town {
  const random = createRandom(SEED);
  const town: Town = {
    roads: [
      TOLL_ROAD,
      ...MAIN_ROADS,
      ...TOWN_HALVES.flatMap(plane.listEdges).map(createBoundaryRoad),
    ],
    areas: [
      { polygon: RIVER_BANKS, tags: { landuse: 'grass' } },
      { polygon: RIVER, tags: { natural: 'water', water: 'river' } },
    ],
    points: [],
  };
  const addCollector = (segment: Segment): void => {
    const name = random.drawUniqueName(ROAD_NAMES.collector);
    town.roads.push({
      segment,
      tags: { highway: random.drawItem(['secondary', 'tertiary']), name },
    });
  };
  const addThroughStreet = (segment: Segment): void => {
    const name = random.drawUniqueName(ROAD_NAMES.throughStreet);
    town.roads.push({ segment, tags: { highway: 'tertiary', name } });
  };

  let sectors = TOWN_HALVES;
  for (const { segment } of MAIN_ROADS) {
    sectors = sectors.flatMap((sector) => plane.splitPolygon(sector, segment).parts);
  }
  const measureEstateDistance = (block: Polygon): number =>
    plane.measureLength([ESTATE_POINT, plane.getCenter(block)]);
  const [estateBlock, ...blocks] = sectors
    .flatMap((sector) => subdividePolygon(random, sector, MAX_DISTRICT_HECTARES, addCollector))
    .flatMap((district) =>
      subdividePolygon(random, district, MAX_NEIGHBORHOOD_HECTARES, addThroughStreet),
    )
    .flatMap((polygon) =>
      addNeighborhood(town, random, polygon, random.drawUniqueName(NEIGHBORHOOD_NAMES)),
    )
    .sort((first, second) => measureEstateDistance(first) - measureEstateDistance(second));

  if (estateBlock) addEstate(town, estateBlock);
  for (const block of blocks) addBlock(town, random, block);
  return town;
}
