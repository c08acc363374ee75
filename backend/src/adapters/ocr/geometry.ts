export interface Point {
  x: number;
  y: number;
}

export interface RotatedRect {
  center: Point;
  width: number;
  height: number;
  /** Clockwise, in radians. */
  angle: number;
}

const QUARTER_TURN = Math.PI / 2;

/** Rotates `point` clockwise about the origin. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function getCorners({ center, width, height, angle }: RotatedRect): Point[] {
  return [-width / 2, width / 2]
    .flatMap((x) => [-height / 2, height / 2].map((y) => rotatePoint({ x, y }, angle)))
    .map((offset) => ({ x: center.x + offset.x, y: center.y + offset.y }));
}

export function getBoundingBox(points: Point[]) {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

function endsInConcaveTurn(chain: Point[], next: Point): boolean {
  const [first, second] = [chain.at(-2), chain.at(-1)];
  if (!first || !second) return false;
  return (second.x - first.x) * (next.y - first.y) <= (second.y - first.y) * (next.x - first.x);
}

function buildHalfHull(sortedPoints: Point[]): Point[] {
  const chain: Point[] = [];
  for (const point of sortedPoints) {
    while (endsInConcaveTurn(chain, point)) chain.pop();
    chain.push(point);
  }
  return chain.slice(0, -1);
}

/** Andrew's monotone chain algorithm. */
function buildConvexHull(points: Point[]): Point[] {
  const sortedPoints = points.toSorted((left, right) => left.x - right.x || left.y - right.y);
  return [...buildHalfHull(sortedPoints), ...buildHalfHull(sortedPoints.toReversed())];
}

function encloseAtAngle(points: Point[], angle: number): RotatedRect {
  const { x, y, width, height } = getBoundingBox(points.map((point) => rotatePoint(point, -angle)));
  return { center: rotatePoint({ x: x + width / 2, y: y + height / 2 }, angle), width, height, angle };
}

export function getArea({ width, height }: RotatedRect): number {
  return width * height;
}

/** Returns the smallest rectangle around two or more `points`, with an angle within 45 degrees of level. */
export function findMinimumAreaRect(points: Point[]): RotatedRect {
  const hull = buildConvexHull(points);
  return hull
    .map((point, index) => {
      const previous = hull.at(index - 1) ?? point;
      const edgeAngle = Math.atan2(point.y - previous.y, point.x - previous.x);
      return encloseAtAngle(hull, edgeAngle - Math.round(edgeAngle / QUARTER_TURN) * QUARTER_TURN);
    })
    .reduce((smallest, rect) => (getArea(rect) < getArea(smallest) ? rect : smallest));
}
