import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { MapPadding } from '../map';
import type { MapFrame } from './viewport';

/** Returns the map's frame, null before the first layout, and the handler that measures it. */
export function useMapFrame({
  top,
  bottom,
}: MapPadding): [MapFrame | null, (event: LayoutChangeEvent) => void] {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const frame = useMemo(
    () => (width > 0 ? { width, height, top, bottom } : null),
    [width, height, top, bottom],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen under another one may be laid out at size zero. Its map must keep its camera.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return [frame, handleLayout];
}
