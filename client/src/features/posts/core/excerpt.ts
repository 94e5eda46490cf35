const MAX_LINE_COUNT = 6;
const MAX_CHARACTER_COUNT = 280;

/** The start of a long text, or null if all of `text` fits in the feed. */
export function buildExcerpt(text: string): string | null {
  const firstLines = text.split("\n", MAX_LINE_COUNT).join("\n");
  const excerpt = Array.from(firstLines).slice(0, MAX_CHARACTER_COUNT).join("");
  return excerpt === text ? null : `${excerpt.trimEnd()}…`;
}
