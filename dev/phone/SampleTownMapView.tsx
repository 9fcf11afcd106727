import type { MapViewProps } from '@jekpas/client/src/adapters/map';
import { convertToLatLng } from '@jekpas/client/src/adapters/native/MapShapes';
import { MapView } from '@jekpas/client/src/adapters/native/MapView';
import { measureDistanceMeters, type Coordinates } from '@jekpas/contracts';
import { memo, type ReactElement } from 'react';
import { Polygon, Polyline } from 'react-native-maps';

import { buildTownShapes, type TownShape } from '../sample-town/townShapes';

/** The town has thousands of streets, and each one is a native view. */
const STREET_RADIUS_METERS = 500;
const MAIN_ROAD_CLASSES = ['motorway', 'primary', 'secondary', 'tertiary'];

const { roads, areas } = buildTownShapes();
const riverAndParks = areas.filter(({ tags }) => tags.water ?? tags.leisure);

function isNear({ path }: TownShape, position: Coordinates): boolean {
  return path.some((point) => measureDistanceMeters(point, position) < STREET_RADIUS_METERS);
}

const TownShapes = memo(function TownShapes({ focus }: { focus?: Coordinates }): ReactElement {
  return (
    <>
      {riverAndParks.map(({ path, tags }, index) => (
        <Polygon
          key={index}
          coordinates={path.map(convertToLatLng)}
          fillColor={tags.water ? '#BBD9F2' : '#D3EAD3'}
          strokeColor="transparent"
        />
      ))}
      {roads.map((road, index) => {
        const isMainRoad = MAIN_ROAD_CLASSES.includes(road.tags.highway ?? '');
        if (!isMainRoad && !(focus && isNear(road, focus))) return null;
        return (
          <Polyline
            key={index}
            coordinates={road.path.map(convertToLatLng)}
            strokeColor={isMainRoad ? '#FDE7B0' : 'white'}
            strokeWidth={isMainRoad ? 6 : 3}
          />
        );
      })}
    </>
  );
});

/** The phone's map with the sample town drawn on it, since no provider knows that town. */
export function SampleTownMapView({ children, ...props }: MapViewProps): ReactElement {
  return (
    <MapView {...props}>
      <TownShapes focus={props.places?.[0]} />
      {children}
    </MapView>
  );
}
