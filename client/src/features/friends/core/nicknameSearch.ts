const ACCENT_PATTERN = /[\u0300-\u036f]/g;

function buildSearchKey(text: string): string {
  return text.normalize("NFKD").replace(ACCENT_PATTERN, "").toLowerCase();
}

/** Ignores case and accents, as the server's search does. */
export function matchesNickname(nickname: string, searchText: string): boolean {
  return buildSearchKey(nickname).includes(buildSearchKey(searchText));
}
