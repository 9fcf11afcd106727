import 'maplibre-gl/dist/maplibre-gl.css';

import type { MapViewProps } from '@jekpas/client/src/adapters/map';
import { LAND_COLOR } from '@jekpas/client/src/adapters/map-common/appearance';
import { MapCredit } from '@jekpas/client/src/adapters/map-common/MapCredit';
import { useMapCamera } from '@jekpas/client/src/adapters/map-common/useMapCamera';
import { useMapFrame } from '@jekpas/client/src/adapters/map-common/useMapFrame';
import type { MapFrame } from '@jekpas/client/src/adapters/map-common/viewport';
import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapContext, useMap } from './mapContext';
import { PlaceLabels } from './PlaceLabels';
import { readViewport, showViewport } from './viewport';

setWorkerUrl('/preview/maplibre/maplibre-gl-worker.mjs');

/** `container` is `aria-busy` while tiles load or the camera moves. */
function createMap(container: HTMLElement, isInteractive: boolean): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: '/tiles/style.json',
    // The worker has no base URL against which to resolve the style's paths.
    transformRequest: (url) => ({ url: new URL(url, window.location.origin).href }),
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    maxPitch: 0,
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  const setBusy = (isBusy: boolean): void => container.setAttribute('aria-busy', String(isBusy));
  setBusy(true);
  map.on('movestart', () => setBusy(true));
  map.on('dataloading', () => setBusy(true));
  map.on('idle', () => setBusy(false));
  // Offline, a failed request is not followed by a frame, and so not by `idle`.
  map.on('error', ({ error }) => {
    console.info(`MAP ${error.message}`);
    map.triggerRepaint();
  });
  return map;
}

function MapContent({ frame, ...props }: MapViewProps & { frame: MapFrame }): ReactElement {
  const map = useMap();
  const { handleGestureMove, handleMoveEnd } = useMapCamera(props, frame, (...move) =>
    showViewport(map, ...move),
  );
  const onMoveStart = useEffectEvent((inputEvent?: Event) => {
    if (inputEvent) handleGestureMove();
  });
  const onMoveEnd = useEffectEvent(() => handleMoveEnd(readViewport(map)));
  useEffect(
    () => map.on('movestart', (event) => onMoveStart(event.originalEvent)).unsubscribe,
    [map],
  );
  useEffect(() => map.on('moveend', () => onMoveEnd()).unsubscribe, [map]);

  return (
    <>
      {props.children}
      {props.places && (
        <PlaceLabels places={props.places} frame={frame} onPlacePress={props.onPlacePress} />
      )}
    </>
  );
}

export function MapView(props: MapViewProps): ReactElement {
  const { padding, accessibilityLabel, isInteractive = true } = props;
  const [frame, handleLayout] = useMapFrame(padding);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const createdMap = createMap(container, isInteractive);
      setMap(createdMap);
      return () => createdMap.remove();
    },
    [isInteractive],
  );

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <div
        ref={attachMap}
        role="group"
        aria-label={accessibilityLabel}
        data-testid="map"
        style={{ height: '100%', background: LAND_COLOR, isolation: 'isolate' }}
      />
      {map && frame && (
        <MapContext value={map}>
          <MapContent {...props} frame={frame} />
        </MapContext>
      )}
      <MapCredit bottom={padding.bottom} />
    </View>
  );
}
