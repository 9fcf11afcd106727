import { useEffect, useEffectEvent, useRef } from 'react';

import type { MapCamera, MapViewProps } from '../map';
import { calculateViewport, type MapFrame, type Viewport } from './viewport';

interface MoveHandlers {
  /** May be called repeatedly during one gesture. */
  handleGestureMove: () => void;
  handleMoveEnd: (viewport: Viewport) => void;
}

/** Implements the camera and drag rules of `MapViewProps`. `frame` is null until the map can move. */
export function useMapCamera(
  { camera, onDragStart, onDragEnd }: MapViewProps,
  frame: MapFrame | null,
  moveMap: (viewport: Viewport, frame: MapFrame, isAnimated: boolean) => void,
): MoveHandlers {
  const applied = useRef<{ camera: MapCamera; frame: MapFrame }>(null);
  const draggedViewport = useRef<Viewport>(null);
  const isDragging = useRef(false);

  const applyCamera = useEffectEvent((camera: MapCamera, frame: MapFrame) => {
    const isNewCamera = camera !== applied.current?.camera;
    // Moving the map would cancel the gesture, so `handleMoveEnd` applies the new frame.
    if (isDragging.current && !isNewCamera) return;
    if (isNewCamera || camera.type === 'fit') draggedViewport.current = null;
    const viewport = draggedViewport.current ?? calculateViewport(camera, frame);
    if (!viewport) return;
    if (isDragging.current) onDragEnd?.(viewport.center);
    isDragging.current = false;
    moveMap(viewport, frame, applied.current !== null && (isNewCamera || camera.type === 'fit'));
    applied.current = { camera, frame };
  });

  useEffect(() => {
    if (frame) applyCamera(camera, frame);
  }, [camera, frame]);

  function handleGestureMove(): void {
    if (isDragging.current) return;
    isDragging.current = true;
    onDragStart?.();
  }

  function handleMoveEnd(viewport: Viewport): void {
    if (!isDragging.current) return;
    isDragging.current = false;
    draggedViewport.current = viewport;
    if (frame && frame !== applied.current?.frame) {
      moveMap(viewport, frame, false);
      applied.current = { camera, frame };
    }
    onDragEnd?.(viewport.center);
  }

  return { handleGestureMove, handleMoveEnd };
}
