import {
  MINUTE_MS,
  type Coordinates,
  type MapPlace,
  type NearbyPlaces,
  type School,
  type ServiceArea,
} from '@jekpas/contracts';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { getItems, getJson } from './client';
import { useCollection } from './collection';

const SEARCH_DEBOUNCE_MS = 200;
const MAP_DATA_QUERY = { staleTime: 5 * MINUTE_MS, placeholderData: keepPreviousData };

function useSearch<Item>(
  path: string,
  text: string,
  position: Coordinates | null,
): UseQueryResult<Item[]> {
  const [debouncedText] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  const params = { q: debouncedText, lat: position?.lat, lng: position?.lng };
  return useQuery({
    ...MAP_DATA_QUERY,
    queryKey: [path, params],
    queryFn: ({ signal }) => getItems<Item>(path, { params, signal }),
  });
}

/** `text` must not be blank. Places near `position` rank first. */
export function usePlaceSearch(
  text: string,
  position: Coordinates | null,
): UseQueryResult<MapPlace[]> {
  return useSearch('/places', text, position);
}

export function useSchoolSearch(
  text: string,
  position: Coordinates | null,
): UseQueryResult<School[]> {
  return useSearch('/schools', text, position);
}

export function useNearbyPlaces(position: Coordinates | null): UseQueryResult<NearbyPlaces> {
  const params = { lat: position?.lat, lng: position?.lng };
  return useQuery({
    ...MAP_DATA_QUERY,
    queryKey: ['/places/nearby', params],
    queryFn: ({ signal }) => getJson<NearbyPlaces>('/places/nearby', { params, signal }),
    enabled: position !== null,
  });
}

export function useServiceAreas(): UseQueryResult<ServiceArea[]> {
  return useCollection('/service-areas');
}
