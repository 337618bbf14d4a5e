export const CELL_COUNT = 400;
