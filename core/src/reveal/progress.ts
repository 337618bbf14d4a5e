import { CELL_COUNT } from './layout';

// An amount times the cell count can pass 2^53, hence BigInt.
const CELLS = BigInt(CELL_COUNT);

/** How many cells the savings have painted. Rounds down, so the last one waits for the whole target. */
export function clearedCells(savedMinor: number, targetMinor: number): number {
  if (savedMinor <= 0) return 0;
  if (savedMinor >= targetMinor) return CELL_COUNT;
  return Number((BigInt(savedMinor) * CELLS) / BigInt(targetMinor));
}

/** The smallest deposit that paints another cell, or 0 once the painting is whole. */
export function minorToNextCell(savedMinor: number, targetMinor: number): number {
  if (savedMinor >= targetMinor) return 0;
  const nextCell = BigInt(clearedCells(savedMinor, targetMinor) + 1);
  return Number((nextCell * BigInt(targetMinor) + CELLS - BigInt(1)) / CELLS) - savedMinor;
}
