/** Returns the items of every loaded page of an infinite query, in order. */
export function listPageItems<Item>(data: { pages: { items: Item[] }[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
