export function clamp(value: number, min = 0, max = 1): number {
  return Math.max(min, Math.min(max, value));
}

export function mix(from: number, to: number, weight: number): number {
  return from + (to - from) * weight;
}

/** Rises smoothly from 0 at `low` to 1 at `high`. */
export function smoothStep(low: number, high: number, value: number): number {
  const fraction = clamp((value - low) / (high - low));
  return fraction * fraction * (3 - 2 * fraction);
}

/** One number for each pixel, row by row: a color channel, a mask or a texture. */
export class Plane {
  readonly values: Float32Array;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.values = new Float32Array(width * height);
  }

  /** Pixels per unit. Styles give lengths in units, thousandths of the longest side, so a preview matches its artwork. */
  get unitPixels(): number {
    return Math.max(this.width, this.height) / 1000;
  }

  get(index: number): number {
    return this.values[index] ?? 0;
  }

  getX(index: number): number {
    return index % this.width;
  }

  getY(index: number): number {
    return Math.floor(index / this.width);
  }

  /** Returns the index of the pixel nearest to (`x`, `y`), which may lie outside the plane. */
  getIndex(x: number, y: number): number {
    return (
      Math.floor(clamp(y + 0.5, 0, this.height - 1)) * this.width +
      Math.floor(clamp(x + 0.5, 0, this.width - 1))
    );
  }

  getNeighbor(index: number, offsetX: number, offsetY: number): number {
    return this.get(this.getIndex(this.getX(index) + offsetX, this.getY(index) + offsetY));
  }

  /** Moves the value at `index` towards `target`, in place. */
  blend(index: number, target: number, weight: number): void {
    this.values[index] = mix(this.get(index), target, weight);
  }

  map(getValue: (value: number, index: number) => number): Plane {
    const result = new Plane(this.width, this.height);
    for (let index = 0; index < this.values.length; index++)
      result.values[index] = getValue(this.get(index), index);
    return result;
  }

  clone(): Plane {
    const result = new Plane(this.width, this.height);
    result.values.set(this.values);
    return result;
  }

  /** Returns a plane of the same size with `value` everywhere. */
  createFilled(value: number): Plane {
    const result = new Plane(this.width, this.height);
    result.values.fill(value);
    return result;
  }
}
