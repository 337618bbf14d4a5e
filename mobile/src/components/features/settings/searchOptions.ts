export interface SearchOption {
  value: string;
  title: string;
  detail: string;
  /** Searchable text that the row does not display. */
  keywords: string[];
}

/** Splits `text` into lower-case words without diacritics. */
function tokenize(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s/_,.·()-]+/)
    .filter(Boolean);
}

function matchesQuery(texts: string[], queryTokens: string[]): boolean {
  const tokens = tokenize(texts.join(' '));
  return queryTokens.every((queryToken) => tokens.some((token) => token.startsWith(queryToken)));
}

/** Returns the options that match every word of `query`. Matches on `value` or `title` come first. */
export function searchOptions(options: SearchOption[], query: string): SearchOption[] {
  const queryTokens = tokenize(query);
  if (queryTokens.length === 0) return options;
  const matches = options.filter(({ value, title, detail, keywords }) =>
    matchesQuery([value, title, detail, ...keywords], queryTokens),
  );
  const titleMatches = matches.filter(({ value, title }) => matchesQuery([value, title], queryTokens));
  return [...new Set([...titleMatches, ...matches])];
}

/** Returns one option per distinct value: `pinnedValues` in their own order, then the rest by title. */
export function listOptions(
  pinnedValues: string[],
  allValues: string[],
  createOption: (value: string) => SearchOption,
): SearchOption[] {
  const unpinned = allValues.filter((value) => !pinnedValues.includes(value)).map(createOption);
  unpinned.sort((a, b) => (a.title < b.title ? -1 : 1));
  return [...[...new Set(pinnedValues)].map(createOption), ...unpinned];
}
