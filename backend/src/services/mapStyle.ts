import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from './tiles';

interface RoadStyle {
  roadClass: string;
  fillColor: string;
  casingColor: string;
  /** In pixels at zoom levels 12, 15 and 18. */
  widths: [number, number, number];
  minLabelZoom: number;
}

const SOURCE = 'jekpas';
const COLORS = {
  land: '#EBEEF1',
  water: '#BBD9F2',
  park: '#D3EAD3',
  farmland: '#E3EDE0',
  label: '#566479',
  labelHalo: '#FFFFFF',
};
const MINOR_ROAD = { fillColor: '#FFFFFF', casingColor: '#DDE2E8' };
const MAIN_ROAD = { fillColor: '#FFF5D6', casingColor: '#EEDDA9' };
const MOTORWAY = { fillColor: '#FDE7B0', casingColor: '#E6C77F' };

/** In drawing order. */
const ROAD_STYLES: RoadStyle[] = [
  { roadClass: 'alley', ...MINOR_ROAD, widths: [0.4, 2.4, 12], minLabelZoom: 16 },
  { roadClass: 'street', ...MINOR_ROAD, widths: [0.9, 4.2, 19], minLabelZoom: 14.8 },
  { roadClass: 'tertiary', ...MINOR_ROAD, widths: [1.8, 7, 26], minLabelZoom: 14 },
  { roadClass: 'secondary', ...MAIN_ROAD, widths: [2.4, 9, 30], minLabelZoom: 13.5 },
  { roadClass: 'primary', ...MAIN_ROAD, widths: [3.8, 12, 38], minLabelZoom: 12.5 },
  { roadClass: 'motorway', ...MOTORWAY, widths: [3.8, 12, 38], minLabelZoom: 12.5 },
];

function interpolateByZoom([low, middle, high]: RoadStyle['widths']): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.4], ['zoom'], 9, low / 3, 12, low, 15, middle, 18, high];
}

function createAreaLayer(areaClass: 'farmland' | 'park' | 'water'): LayerSpecification {
  return {
    id: areaClass,
    type: 'fill',
    source: SOURCE,
    'source-layer': 'areas',
    filter: ['==', ['get', 'class'], areaClass],
    paint: { 'fill-color': COLORS[areaClass] },
  };
}

function createLineLayer(
  sourceLayer: 'roads' | 'waterways',
  lineClass: string,
  color: string,
  widths: RoadStyle['widths'],
): LayerSpecification {
  return {
    id: lineClass,
    type: 'line',
    source: SOURCE,
    'source-layer': sourceLayer,
    filter: ['==', ['get', 'class'], lineClass],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': interpolateByZoom(widths) },
  };
}

function createCasingLayer({ roadClass, casingColor, widths }: RoadStyle): LayerSpecification {
  const [low, middle, high] = widths;
  const layer = createLineLayer('roads', roadClass, casingColor, [
    low * 1.5,
    middle + 1.6,
    high + 2,
  ]);
  return { ...layer, id: `${roadClass}-casing` };
}

function createRoadLayer({ roadClass, fillColor, widths }: RoadStyle): LayerSpecification {
  return createLineLayer('roads', roadClass, fillColor, widths);
}

function createLabelLayer({ roadClass, minLabelZoom }: RoadStyle): LayerSpecification {
  return {
    id: `${roadClass}-label`,
    type: 'symbol',
    source: SOURCE,
    'source-layer': 'roads',
    minzoom: minLabelZoom,
    filter: ['==', ['get', 'class'], roadClass],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 380,
      'text-field': ['get', 'name'],
      // MapLibre takes the weight from the first name, and draws with the first font the page has.
      'text-font': ['Plus Jakarta Sans Medium', 'Plus Jakarta Sans', 'PlusJakartaSans_500Medium'],
      'text-size': ['interpolate', ['linear'], ['zoom'], 13, 10, 18, 13],
      'text-padding': 8,
      'text-max-angle': 30,
    },
    paint: {
      'text-color': COLORS.label,
      'text-halo-color': COLORS.labelHalo,
      'text-halo-width': 1.2,
    },
  };
}

/** It has no `glyphs` URL, so MapLibre draws labels with the page's own fonts. */
export const MAP_STYLE: StyleSpecification = {
  version: 8,
  sources: {
    [SOURCE]: {
      type: 'vector',
      tiles: ['/tiles/{z}/{x}/{y}'],
      minzoom: MIN_TILE_ZOOM,
      maxzoom: MAX_TILE_ZOOM,
      attribution: '© OpenStreetMap contributors',
    },
  },
  layers: [
    { id: 'land', type: 'background', paint: { 'background-color': COLORS.land } },
    createAreaLayer('farmland'),
    createAreaLayer('park'),
    createAreaLayer('water'),
    createLineLayer('waterways', 'stream', COLORS.water, [0.5, 2, 8]),
    createLineLayer('waterways', 'river', COLORS.water, [1.5, 6, 30]),
    ...ROAD_STYLES.map(createCasingLayer),
    ...ROAD_STYLES.map(createRoadLayer),
    ...ROAD_STYLES.map(createLabelLayer),
  ],
};
