import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext, use } from 'react';

export const MapContext = createContext<MapLibreMap | null>(null);

export function useMap(): MapLibreMap {
  const map = use(MapContext);
  if (!map) throw new Error('useMap must be called inside MapView');
  return map;
}
