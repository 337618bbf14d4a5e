import { slices } from '../slices';
import type { BlobId, Blobs } from './blobs';

const PAGE_ITEMS = 250;

function isSame<T>(a: readonly T[], b: readonly T[] | undefined): boolean {
  return a.length === b?.length && a.every((item, at) => item === b[at]);
}

/** A list of any length in blobs of bounded size. It is read when first needed, and never changes. */
export class PagedList<T> {
  constructor(
    private readonly blobs: Blobs,
    readonly pageIds: readonly BlobId[] = [],
    private pages?: (readonly T[])[],
  ) {}

  async read(): Promise<T[]> {
    this.pages ??= await Promise.all(this.pageIds.map((id) => this.blobs.read<T>(id)));
    return this.pages.flat();
  }

  /** Stores another list, which shares the pages that are the same in both. */
  async rewrite(items: readonly T[], pageItems = PAGE_ITEMS): Promise<PagedList<T>> {
    const pages = slices(items, pageItems);
    const pageIds: BlobId[] = [];
    for (const [at, page] of pages.entries()) {
      pageIds.push(isSame(page, this.pages?.[at]) ? this.pageIds[at] : await this.blobs.write(page));
    }
    return new PagedList(this.blobs, pageIds, pages);
  }
}
