/** Meters east and north of the town center, before `projectPoint` bends the plane. */
export interface Point {
  x: number;
  y: number;
}

export type Segment = [from: Point, to: Point];

/** The vertices of a convex polygon. */
export type Polygon = Point[];

/** Lets a road that ends on another one count as intersecting it despite rounding errors. */
const FRACTION_TOLERANCE = 1e-6;

export function interpolatePoint([from, to]: Segment, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function movePoint({ x, y }: Point, angle: number, meters: number): Point {
  return { x: x + Math.cos(angle) * meters, y: y + Math.sin(angle) * meters };
}

export function measureLength([from, to]: Segment): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getNormalAngle([from, to]: Segment): number {
  return Math.atan2(to.y - from.y, to.x - from.x) + Math.PI / 2;
}

/** Positive if `point` is left of the line, negative if it is right of it. */
function calculateCrossProduct([from, to]: Segment, point: Point): number {
  return (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x);
}

/** The fraction of `segment` at which the infinite `line` crosses it, or null. */
function findCrossingFraction(segment: Segment, line: Segment): number | null {
  const fromSide = calculateCrossProduct(line, segment[0]);
  const fraction = fromSide / (fromSide - calculateCrossProduct(line, segment[1]));
  return fraction >= -FRACTION_TOLERANCE && fraction <= 1 + FRACTION_TOLERANCE ? fraction : null;
}

/** The fraction of `segment` at which `other` meets it, or null. */
export function findIntersectionFraction(segment: Segment, other: Segment): number | null {
  const fraction = findCrossingFraction(segment, other);
  return fraction !== null && findCrossingFraction(other, segment) !== null ? fraction : null;
}

export function listEdges(polygon: Polygon): Segment[] {
  return polygon.map((vertex, index) => [polygon.at(index - 1) ?? vertex, vertex]);
}

export function findLongestEdge(polygon: Polygon): Segment {
  return listEdges(polygon).reduce((longest, edge) =>
    measureLength(edge) > measureLength(longest) ? edge : longest,
  );
}

export function getCenter(polygon: Polygon): Point {
  return {
    x: polygon.reduce((sum, { x }) => sum + x, 0) / polygon.length,
    y: polygon.reduce((sum, { y }) => sum + y, 0) / polygon.length,
  };
}

export function measureHectares(polygon: Polygon): number {
  const center = getCenter(polygon);
  const triangleAreas = listEdges(polygon).map((edge) => calculateCrossProduct(edge, center) / 2);
  return Math.abs(triangleAreas.reduce((sum, area) => sum + area)) / 10_000;
}

export function scalePolygon(polygon: Polygon, factor: number): Polygon {
  const center = getCenter(polygon);
  return polygon.map((vertex) => interpolatePoint([center, vertex], factor));
}

/** Splits `polygon` along the infinite `line`. `chord` is null if the line misses it. */
export function splitPolygon(
  polygon: Polygon,
  line: Segment,
): { parts: Polygon[]; chord: Segment | null } {
  const left: Polygon = [];
  const right: Polygon = [];
  const crossings: Point[] = [];
  for (const edge of listEdges(polygon)) {
    const fraction = findCrossingFraction(edge, line);
    if (fraction !== null) {
      for (const points of [left, right, crossings]) points.push(interpolatePoint(edge, fraction));
    }
    (calculateCrossProduct(line, edge[1]) > 0 ? left : right).push(edge[1]);
  }
  const [from, to] = crossings;
  if (!from || !to) return { parts: [polygon], chord: null };
  return { parts: [left, right], chord: [from, to] };
}
