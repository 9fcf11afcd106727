import type { MapPlace } from '@jekpas/contracts';

import { projectPosition, type MapFrame, type ScreenPoint, type Viewport } from './viewport';

export const LABEL_TILE_SIZE = 20;
export const LABEL_TEXT_GAP = 4;
const MAX_TEXT_WIDTH = 170;
/** Generous widths at the label's font size, so that text is rarely truncated by the estimate. */
const CHARACTER_WIDTH = 6.6;
const CAPITAL_EXTRA_WIDTH = 2.6;
const LABEL_SPACING = 6;
/** Extends a label to a touch target that is 48 points high. */
const TOUCH_MARGIN = 14;

interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface LabelLayout {
  place: MapPlace;
  /** Contains the icon tile, which is centred on the place, and the name to its right. */
  box: Box;
}

function estimateLabelWidth(label: string): number {
  const capitalCount = label.replace(/[^A-Z]/g, '').length;
  const textWidth = label.length * CHARACTER_WIDTH + capitalCount * CAPITAL_EXTRA_WIDTH;
  return LABEL_TILE_SIZE + LABEL_TEXT_GAP + Math.min(Math.ceil(textWidth), MAX_TEXT_WIDTH);
}

function areWithinDistance(first: Box, second: Box, distance: number): boolean {
  return (
    first.left < second.left + second.width + distance &&
    second.left < first.left + first.width + distance &&
    first.top < second.top + second.height + distance &&
    second.top < first.top + first.height + distance
  );
}

/** Lays out the places of the uncovered area, skipping each one that would overlap an earlier one. */
export function layOutLabels(
  places: MapPlace[],
  viewport: Viewport,
  frame: MapFrame,
): LabelLayout[] {
  const layouts: LabelLayout[] = [];
  for (const place of places) {
    const { x, y } = projectPosition(place, viewport, frame);
    if (x < 0 || x > frame.width || y < frame.top || y > frame.height - frame.bottom) continue;
    const box = {
      left: x - LABEL_TILE_SIZE / 2,
      top: y - LABEL_TILE_SIZE / 2,
      width: estimateLabelWidth(place.label),
      height: LABEL_TILE_SIZE,
    };
    if (layouts.some((earlier) => areWithinDistance(earlier.box, box, LABEL_SPACING))) continue;
    layouts.push({ place, box });
  }
  return layouts;
}

export function findPressedPlace(layouts: LabelLayout[], { x, y }: ScreenPoint): MapPlace | null {
  const touch = { left: x, top: y, width: 0, height: 0 };
  const layout =
    layouts.find(({ box }) => areWithinDistance(box, touch, 0)) ??
    layouts.find(({ box }) => areWithinDistance(box, touch, TOUCH_MARGIN));
  return layout?.place ?? null;
}
