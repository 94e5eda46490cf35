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
