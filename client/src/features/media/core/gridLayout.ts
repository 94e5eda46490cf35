interface GridRow {
  urls: string[];
  /** Width divided by height, of the whole row. */
  aspectRatio: number;
}

/** Arranges one to five photos in one or two rows, with the larger cells on top. */
export function buildGridRows(urls: string[]): GridRow[] {
  if (urls.length === 1) return [{ urls, aspectRatio: 4 / 3 }];
  if (urls.length === 2) return [{ urls, aspectRatio: 16 / 9 }];
  const topUrls = urls.slice(0, Math.floor(urls.length / 2));
  const bottomUrls = urls.slice(topUrls.length);
  const hasEqualRows = topUrls.length === bottomUrls.length;
  return [
    { urls: topUrls, aspectRatio: hasEqualRows ? 2.5 : 2 },
    { urls: bottomUrls, aspectRatio: hasEqualRows ? 2.5 : 3 },
  ];
}
