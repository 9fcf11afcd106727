import type { MapShapeInput } from '../../models/mapShapes';
import type { OsmFeature } from './osmFeatures';
import { cleanName } from './placeParts';
import { applyTagRules, type TagRule } from './tagRules';

type ShapeType = Pick<MapShapeInput, 'layer' | 'class' | 'minZoom'>;

const WATER: ShapeType = { layer: 'areas', class: 'water', minZoom: 0 };
const PARK: ShapeType = { layer: 'areas', class: 'park', minZoom: 11 };

const SHAPE_RULES: TagRule<ShapeType>[] = [
  ['highway', 'motorway', { layer: 'roads', class: 'motorway', minZoom: 0 }],
  ['highway', 'trunk primary', { layer: 'roads', class: 'primary', minZoom: 0 }],
  ['highway', 'secondary', { layer: 'roads', class: 'secondary', minZoom: 0 }],
  ['highway', 'motorway_link trunk_link', { layer: 'roads', class: 'secondary', minZoom: 12 }],
  ['highway', 'primary_link secondary_link', { layer: 'roads', class: 'secondary', minZoom: 12 }],
  ['highway', 'tertiary tertiary_link', { layer: 'roads', class: 'tertiary', minZoom: 11 }],
  ['highway', 'residential unclassified road', { layer: 'roads', class: 'street', minZoom: 12 }],
  ['highway', 'living_street pedestrian', { layer: 'roads', class: 'alley', minZoom: 12 }],
  ['highway', 'service track path footway', { layer: 'roads', class: 'alley', minZoom: 14 }],
  ['waterway', 'river canal', { layer: 'waterways', class: 'river', minZoom: 11 }],
  ['waterway', 'stream drain', { layer: 'waterways', class: 'stream', minZoom: 13 }],
  ['natural', 'water', WATER],
  ['landuse', 'reservoir basin aquaculture', WATER],
  ['leisure', 'park garden pitch golf_course nature_reserve', PARK],
  ['landuse', 'grass forest cemetery recreation_ground village_green', PARK],
  ['natural', 'wood wetland', PARK],
  ['landuse', 'farmland orchard meadow', { layer: 'areas', class: 'farmland', minZoom: 11 }],
];

/** Returns undefined for a feature that the map does not draw. */
export function buildMapShape({ tags, geometry }: OsmFeature): MapShapeInput | undefined {
  const shapeType = applyTagRules(SHAPE_RULES, tags);
  if (!shapeType || geometry.type === 'Point') return undefined;
  return { ...shapeType, name: cleanName(tags.name) || null, geometry };
}
