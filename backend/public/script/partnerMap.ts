import type { Coordinates } from '@jekpas/contracts';

const STREET_ZOOM = 15.5;
const GLIDE_DURATION_MS = 1000;

/** Shows a map with the partner's marker. Returns a function that moves the marker. */
export async function createPartnerMap(
  container: HTMLElement,
  markerElement: HTMLElement,
  center: Coordinates,
): Promise<(position: Coordinates) => void> {
  // Loaded late, so that the status text does not wait for it on a slow connection.
  const maplibre = await import('maplibre-gl');
  const map = new maplibre.Map({
    container,
    center,
    zoom: STREET_ZOOM,
    style: '/tiles/style.json',
    transformRequest: (url) => ({ url: new URL(url, location.origin).href }),
    attributionControl: { compact: false },
    dragRotate: false,
  });
  const marker = new maplibre.Marker({ element: markerElement }).setLngLat(center).addTo(map);
  container.ariaBusy = 'true';
  map.on('idle', () => (container.ariaBusy = 'false'));

  return (position) => {
    const start = marker.getLngLat();
    if (start.lat === position.lat && start.lng === position.lng) return;
    // A viewer who has moved the marker out of sight is looking elsewhere.
    if (map.getBounds().contains(start) && !map.isMoving())
      map.panTo(position, { duration: GLIDE_DURATION_MS });

    const startTime = performance.now();
    requestAnimationFrame(function drawFrame() {
      const progress = Math.min((performance.now() - startTime) / GLIDE_DURATION_MS, 1);
      marker.setLngLat([
        start.lng + (position.lng - start.lng) * progress,
        start.lat + (position.lat - start.lat) * progress,
      ]);
      if (progress < 1) requestAnimationFrame(drawFrame);
    });
  };
}
