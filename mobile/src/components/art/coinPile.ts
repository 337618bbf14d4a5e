interface PiledCoin {
  row: number;
  x: number;
  y: number;
  depth: number;
  tilt: number;
}

/** Path data for a whole row, so that a full jar is a few dozen native views and not a few hundred. */
export interface CoinRow {
  edges: string;
  faces: string;
  stamps: string;
}

const ROWS = 10;
const RADIUS = 6.8;
const COLUMNS = [
  [29.5, 43.2, 56.8, 70.5],
  [26.5, 38, 50, 62, 73.5],
];

// The middle fills ahead of the sides, so the coins make a heap.
const dropOrder = ({ row, x }: PiledCoin): number => row + Math.abs(x - 49) / 14;

const COINS: PiledCoin[] = Array.from({ length: ROWS }, (_, row) =>
  COLUMNS[row % 2].map((x, column) => {
    const wobble = (pace: number): number => (row === 0 ? 0.25 : 1) * Math.sin((row * 5 + column + 1) * pace);
    return {
      row,
      x: x + wobble(7.3),
      y: 87 - row * 6.2 + wobble(4.1),
      depth: 4.7 + wobble(2.3),
      tilt: Math.round(28 * wobble(8.9)),
    };
  }),
)
  .flat()
  .sort((a, b) => dropOrder(a) - dropOrder(b));

function outline({ x, y, depth, tilt }: PiledCoin, scale: number, drop: number): string {
  const dx = RADIUS * scale * Math.cos((tilt * Math.PI) / 180);
  const dy = RADIUS * scale * Math.sin((tilt * Math.PI) / 180);
  const pair = (a: number, b: number): string => `${a.toFixed(2)} ${b.toFixed(2)}`;
  const start = pair(x - dx, y - dy + drop);
  const arc = `A${pair(RADIUS * scale, depth * scale)} ${tilt} 0 1`;
  return `M${start}${arc} ${pair(x + dx, y + dy + drop)}${arc} ${start}Z`;
}

/** The rows of a jar that is `fill` (0 to 1) full, from the bottom. Anything above 0 shows a coin. */
export function coinPile(fill: number): CoinRow[] {
  const rows: CoinRow[] = [];
  for (const coin of COINS.slice(0, fill > 0 ? Math.ceil(fill * COINS.length) : 0)) {
    const row = (rows[coin.row] ??= { edges: '', faces: '', stamps: '' });
    row.edges += outline(coin, 1.03, 1.5);
    row.faces += outline(coin, 0.95, 0);
    row.stamps += outline(coin, 0.58, 0);
  }
  return rows;
}
