import { cellCentre, cellsPath, clearedCells, coverPath, minorToNextCell, type RevealLayout } from '.';

describe('clearedCells', () => {
  it.each([
    [0, 10_000, 0],
    [24, 10_000, 0],
    [25, 10_000, 1],
    [2_900, 10_000, 116],
    [9_999, 10_000, 399],
    [19_999, 20_000, 399],
    [10_000, 10_000, 400],
    [12_000, 10_000, 400],
    [Number.MAX_SAFE_INTEGER - 1, Number.MAX_SAFE_INTEGER, 399],
  ])('%i of %i clears %i', (saved, target, cells) => {
    expect(clearedCells(saved, target)).toBe(cells);
  });
});

describe('minorToNextCell', () => {
  it.each([1, 7, 399, 1_001])('is the least that clears another cell of a target of %i', (target) => {
    for (let saved = 0; saved < target; saved++) {
      const needed = minorToNextCell(saved, target);
      expect(clearedCells(saved + needed, target)).toBeGreaterThan(clearedCells(saved, target));
      expect(clearedCells(saved + needed - 1, target)).toBe(clearedCells(saved, target));
    }
  });

  it('is nothing once the target is met', () => {
    expect(minorToNextCell(600, 500)).toBe(0);
  });
});

describe('paths over two squares side by side', () => {
  const layout: RevealLayout = {
    corners: [
      [0, 0],
      [10, 0],
      [20, 0],
      [20, 10],
      [10, 10],
      [0, 10],
    ],
    edges: [
      [0, 1, 0, -1, 0],
      [1, 4, 0, 1, 0],
      [4, 5, 0, -1, 0],
      [5, 0, 0, -1, 0],
      [1, 2, 1, -1, 0],
      [2, 3, 1, -1, 0],
      [3, 4, 1, -1, 0],
    ],
    orders: [
      [0, 1],
      [1, 0],
    ],
  };

  it('leaves out the edge between two covered cells', () => {
    expect(coverPath(layout, 0, 0)).toBe('M0,0L10,0 20,0 20,10 10,10 0,10 0,0Z');
  });

  it('splits the page between new paint and the cover', () => {
    expect(cellsPath(layout, 0, 0, 1)).toBe('M0,0L10,0 10,10 0,10 0,0Z');
    expect(coverPath(layout, 0, 1)).toBe('M10,10L10,0 20,0 20,10 10,10Z');
    expect(coverPath(layout, 0, 2)).toBe('');
  });

  it('takes the order from the seed', () => {
    expect(cellCentre(layout, 0, 0)).toEqual({ x: 5, y: 5 });
    expect(cellCentre(layout, 2 ** 32 - 1, 0)).toEqual({ x: 15, y: 5 });
  });
});
