// tools/geodata imports this file to write the asset, so it must not import a package.
//
// A tile is a sequence of rings. A ring is three big-endian 16-bit integers (x, y, step count) followed by
// one signed byte each for the x and y of every step.

export type TilePoint = [x: number, y: number];

const HEADER_SIZE = 6;
const MAX_STEP = 127;

/** Splits an offset that exceeds a byte into equal steps. A zero offset gives none. */
function splitOffset(x: number, y: number): number[] {
  const stepCount = Math.ceil(Math.max(Math.abs(x), Math.abs(y)) / MAX_STEP);
  return Array.from({ length: stepCount }, (_, index) =>
    [x, y].map(
      (offset) => Math.round((offset * (index + 1)) / stepCount) - Math.round((offset * index) / stepCount),
    ),
  ).flat();
}

/** The last point of each ring must repeat its first. */
export function encodeTile(rings: TilePoint[][]): Uint8Array {
  const bytes = rings.flatMap((ring) => {
    const steps = ring.slice(0, -1).flatMap(([x, y], index) => {
      const [previousX, previousY] = ring[index - 1] ?? [x, y];
      return splitOffset(x - previousX, y - previousY);
    });
    const header = [...(ring[0] ?? []), steps.length / 2];
    return [...header.flatMap((value) => [value >> 8, value]), ...steps];
  });
  return Uint8Array.from(bytes);
}

/** Returns SVG path data. The engine's native `join` does the per-point work, which matters without a JIT. */
export function decodeTile(bytes: Uint8Array): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const subpaths: string[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const stepsSize = 2 * view.getUint16(offset + 4);
    const steps = new Int8Array(bytes.buffer, bytes.byteOffset + offset + HEADER_SIZE, stepsSize);
    subpaths.push(`M${view.getInt16(offset)},${view.getInt16(offset + 2)}l${steps.join()}z`);
    offset += HEADER_SIZE + stepsSize;
  }
  return subpaths.join('');
}
