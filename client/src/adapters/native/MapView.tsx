import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { type Details, type MapPressEvent, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapViewProps } from '../map';
import { CAMERA_DURATION_MS, LAND_COLOR } from '../map-common/appearance';
import { findPressedPlace, layOutLabels } from '../map-common/labelLayout';
import { MapCredit } from '../map-common/MapCredit';
import { PlaceLabel } from '../map-common/PlaceLabel';
import { useMapCamera } from '../map-common/useMapCamera';
import { useMapFrame } from '../map-common/useMapFrame';
import {
  calculateViewport,
  getMetersPerDegree,
  projectPosition,
  type MapFrame,
  type Viewport,
} from '../map-common/viewport';
import { BASE_MAP_PROPS } from './baseMap';

/** The region is almost flat, so that its width alone decides the zoom. */
function convertToRegion({ center, metersPerPoint }: Viewport, { width }: MapFrame): Region {
  const longitudeDelta = (width * metersPerPoint) / getMetersPerDegree(center).lng;
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: longitudeDelta / 100,
    longitudeDelta,
  };
}

function convertToViewport(
  { latitude, longitude, longitudeDelta }: Region,
  { width }: MapFrame,
): Viewport {
  const center = { lat: latitude, lng: longitude };
  return { center, metersPerPoint: (longitudeDelta * getMetersPerDegree(center).lng) / width };
}

function FramedMap({ frame, ...props }: MapViewProps & { frame: MapFrame }): ReactElement {
  const { camera, places, isInteractive = true } = props;
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<NativeMapView>(null);
  // Apple Maps never reports `isGesture`.
  const isTouchedSinceCameraMove = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [initialViewport] = useState(() => calculateViewport(camera, frame));
  const [viewport, setViewport] = useState(initialViewport);
  const labels = places && viewport ? layOutLabels(places, viewport, frame) : [];

  const { handleGestureMove, handleMoveEnd } = useMapCamera(
    props,
    isReady ? frame : null,
    (target, _frame, isAnimated) => {
      isTouchedSinceCameraMove.current = false;
      setViewport(target);
      mapRef.current?.animateToRegion(
        convertToRegion(target, frame),
        isAnimated && !isMotionReduced ? CAMERA_DURATION_MS : 0,
      );
    },
  );

  function handleRegionChange(region: Region, { isGesture }: Details): void {
    if (isGesture || isTouchedSinceCameraMove.current) handleGestureMove();
    if (places) setViewport(convertToViewport(region, frame));
  }

  function handleRegionChangeComplete(region: Region, details: Details): void {
    handleRegionChange(region, details);
    handleMoveEnd(convertToViewport(region, frame));
  }

  function handlePress({ nativeEvent: { coordinate } }: MapPressEvent): void {
    const position = { lat: coordinate.latitude, lng: coordinate.longitude };
    const place = viewport && findPressedPlace(labels, projectPosition(position, viewport, frame));
    if (place) props.onPlacePress?.(place);
  }

  return (
    <>
      <NativeMapView
        {...BASE_MAP_PROPS}
        ref={mapRef}
        accessibilityLabel={props.accessibilityLabel}
        // The platforms disagree on how uneven padding moves the centre. So the view is sized to be
        // centred on the uncovered area, and even padding only keeps the provider's logo in sight.
        style={{ height: frame.height - frame.bottom + frame.top }}
        mapPadding={{ top: frame.top, bottom: frame.top, left: 0, right: 0 }}
        initialRegion={initialViewport ? convertToRegion(initialViewport, frame) : undefined}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        onMapReady={() => setIsReady(true)}
        onTouchStart={() => (isTouchedSinceCameraMove.current = true)}
        onRegionChange={handleRegionChange}
        onRegionChangeComplete={handleRegionChangeComplete}
        onPress={handlePress}
      >
        {props.children}
      </NativeMapView>
      {labels.map(({ place, box }) => (
        <View key={place.id} style={[styles.label, { left: box.left, top: box.top }]}>
          <PlaceLabel place={place} box={box} />
        </View>
      ))}
    </>
  );
}

export function MapView(props: MapViewProps): ReactElement {
  const [frame, handleLayout] = useMapFrame(props.padding);
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.container,
        props.isInteractive === false && styles.inert,
      ]}
      onLayout={handleLayout}
    >
      {frame && <FramedMap {...props} frame={frame} />}
      <MapCredit bottom={props.padding.bottom} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: LAND_COLOR },
  inert: { pointerEvents: 'none' },
  // A label passes touches to the map, so that a drag can start on it.
  label: { position: 'absolute', pointerEvents: 'none' },
});
