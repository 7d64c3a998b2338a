import type { InfiniteData } from "@tanstack/react-query";

/** Returns the first `pageCount` pages of an infinite query's data. */
export function limitPages<Page, Cursor>(
  { pages, pageParams }: InfiniteData<Page, Cursor>,
  pageCount: number,
): InfiniteData<Page, Cursor> {
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}
