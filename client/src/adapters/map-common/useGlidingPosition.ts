import type { Coordinates } from '@jekpas/contracts';
import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { GLIDE_DURATION_MS } from './appearance';

/** Returns a position that moves to `target` at constant speed, or `target` itself if disabled. */
export function useGlidingPosition(target: Coordinates, isEnabled: boolean): Coordinates {
  const shouldGlide = !useReducedMotion() && isEnabled;
  const [position, setPosition] = useState(target);
  const getPosition = useEffectEvent(() => position);
  const { lat, lng } = target;

  useEffect(() => {
    const start = getPosition();
    if (!shouldGlide || (start.lat === lat && start.lng === lng)) return;
    const startTime = performance.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const remainder = Math.max(1 - (performance.now() - startTime) / GLIDE_DURATION_MS, 0);
      setPosition({
        lat: lat + (start.lat - lat) * remainder,
        lng: lng + (start.lng - lng) * remainder,
      });
      if (remainder > 0) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [lat, lng, shouldGlide]);

  return shouldGlide ? position : target;
}
