function blurRows(from: Float32Array, to: Float32Array, width: number, radius: number): void {
  const share = 1 / (2 * radius + 1);
  for (let first = 0; first < from.length; first += width) {
    const last = first + width - 1;
    let sum = from[first] * radius;
    for (let x = 0; x <= radius; x++) sum += from[Math.min(last, first + x)];
    for (let at = first; at <= last; at++) {
      to[at] = sum * share;
      sum += from[Math.min(last, at + radius + 1)] - from[Math.max(first, at - radius)];
    }
  }
}

// Keeps a running sum for every column, so that memory is still read row by row.
function blurColumns(from: Float32Array, to: Float32Array, width: number, radius: number): void {
  const share = 1 / (2 * radius + 1);
  const lastRow = from.length / width - 1;
  const sums = new Float64Array(width);
  for (let y = -radius; y <= radius; y++) {
    const row = Math.max(0, Math.min(lastRow, y)) * width;
    for (let x = 0; x < width; x++) sums[x] += from[row + x];
  }
  for (let y = 0; y <= lastRow; y++) {
    const entering = Math.min(lastRow, y + radius + 1) * width;
    const leaving = Math.max(0, y - radius) * width;
    for (let x = 0; x < width; x++) {
      to[y * width + x] = sums[x] * share;
      sums[x] += from[entering + x] - from[leaving + x];
    }
  }
}

/** Two box blurs of a one-channel picture, which together are close to a Gaussian one. */
export function blur(values: Float32Array, width: number, radius: number): Float32Array {
  const blurred = values.slice();
  const scratch = new Float32Array(values.length);
  for (let pass = 0; pass < 2; pass++) {
    blurRows(blurred, scratch, width, radius);
    blurColumns(scratch, blurred, width, radius);
  }
  return blurred;
}
