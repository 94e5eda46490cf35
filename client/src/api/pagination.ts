import type { InfiniteData } from "@tanstack/react-query";

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Spread after a generated `…InfiniteOptions()`, which reads an object as "no cursor". */
export const CURSOR_PAGINATION = {
  initialPageParam: {},
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** For `setQueryData`, so that a list shows a change even if its refetch is slow or fails. */
export function updatePageItems<Item, PageParam>(
  data: InfiniteData<Page<Item>, PageParam> | undefined,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): InfiniteData<Page<Item>, PageParam> | undefined {
  if (data === undefined) return undefined;
  const pages = data.pages.map((page, pageIndex) => ({
    ...page,
    items: updateItems(page.items, pageIndex),
  }));
  return { ...data, pages };
}

/** Makes `item` the first of the list, and removes an earlier copy of it. */
export function prependPageItem<Item extends { id: string }, PageParam>(
  data: InfiniteData<Page<Item>, PageParam> | undefined,
  item: Item,
): InfiniteData<Page<Item>, PageParam> | undefined {
  return updatePageItems(data, (items, pageIndex) => {
    const otherItems = items.filter(({ id }) => id !== item.id);
    return pageIndex === 0 ? [item, ...otherItems] : otherItems;
  });
}
