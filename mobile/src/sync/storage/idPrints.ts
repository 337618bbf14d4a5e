const PRINT_LENGTH = 4;

function printOf(id: string): string {
  return id.slice(-PRINT_LENGTH);
}

/** The endings of a chunk's ids. They tell that a row is not in the chunk without opening it. */
export function printsOf(rows: readonly { id: string }[]): string {
  return rows.map(({ id }) => printOf(id)).join('');
}

export function mayHoldAny(ids: readonly string[]): (prints: string) => boolean {
  const wanted = new Set(ids.map(printOf));
  return (prints) => {
    for (let at = 0; at < prints.length; at += PRINT_LENGTH) {
      if (wanted.has(prints.slice(at, at + PRINT_LENGTH))) return true;
    }
    return false;
  };
}
