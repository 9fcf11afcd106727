import type { MapPlace } from '@jekpas/contracts';

import { projectPosition, type MapFrame, type ScreenPoint, type Viewport } from './viewport';

export const LABEL_TILE_SIZE = 20;
export const LABEL_TEXT_GAP = 4;
const MAX_TEXT_WIDTH = 170;
const MIN_LABEL_WIDTH = 100;
/** Generous widths at the label's font size, so that text is rarely truncated by the estimate. */
const CHARACTER_WIDTH = 6.7;
const CAPITAL_EXTRA_WIDTH = 2.6;
const TEXT_END_PADDING = 16;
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
  return (
    LABEL_TILE_SIZE +
    LABEL_TEXT_GAP +
    Math.min(Math.ceil(textWidth), MAX_TEXT_WIDTH) +
    TEXT_END_PADDING
  );
}

function areWithinDistance(first: Box, second: Box, distance: number): boolean {
  return (
    first.left < second.left + second.width + distance &&
    second.left < first.left + first.width + distance &&
    first.top < second.top + second.height + distance &&
    second.top < first.top + first.height + distance
  );
}

/** The parts of the uncovered area where the picker draws its centre pin and the map its credits. */
function listReservedBoxes({ width, height, top, bottom }: MapFrame): Box[] {
  const centerY = (height + top - bottom) / 2;
  const pin = { left: width / 2 - 12, top: centerY - 46, width: 24, height: 46 };
  const pinCaption = { left: width / 2 - 50, top: centerY - 72, width: 100, height: 22 };
  const credits = { left: 0, top: height - bottom - 16, width, height: 16 };
  return [pin, pinCaption, credits];
}

/** Lays out the places of the uncovered area, skipping each one that would overlap an earlier one. */
export function layOutLabels(
  places: MapPlace[],
  viewport: Viewport,
  frame: MapFrame,
): LabelLayout[] {
  const occupiedBoxes = listReservedBoxes(frame);
  const layouts: LabelLayout[] = [];
  for (const place of places) {
    const { x, y } = projectPosition(place, viewport, frame);
    const left = x - LABEL_TILE_SIZE / 2;
    const top = y - LABEL_TILE_SIZE / 2;
    const width = Math.min(estimateLabelWidth(place.label), frame.width - left - LABEL_SPACING);
    const box = { left, top, width, height: LABEL_TILE_SIZE };
    const isInside =
      left >= 0 &&
      left <= frame.width - MIN_LABEL_WIDTH &&
      top >= frame.top &&
      y <= frame.height - frame.bottom;
    if (!isInside || occupiedBoxes.some((other) => areWithinDistance(other, box, LABEL_SPACING)))
      continue;
    occupiedBoxes.push(box);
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
