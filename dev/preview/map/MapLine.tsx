import type { MapLineProps } from '@jekpas/client/src/adapters/map';
import { DOT_SPACING, LINE_STROKES } from '@jekpas/client/src/adapters/map-common/appearance';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';

import { useMap } from './mapContext';
import { useViewport } from './viewport';

/** An SVG rather than a style layer, so that it is also drawn offline, when no style has loaded. */
export function MapLine({ kind, path }: MapLineProps): ReactElement {
  const map = useMap();
  useViewport(map);
  const points = path.map((position) => map.project(position)).map(({ x, y }) => `${x},${y}`);

  return createPortal(
    <svg
      aria-hidden
      data-testid={`map-${kind}`}
      width="100%"
      height="100%"
      style={{ position: 'absolute', pointerEvents: 'none' }}
    >
      {LINE_STROKES[kind].map(({ color, width, isDotted }) => (
        <polyline
          key={color}
          points={points.join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={isDotted ? `0 ${DOT_SPACING}` : undefined}
        />
      ))}
    </svg>,
    map.getCanvasContainer(),
  );
}
