import { truncateText } from "../../../core/text";

const MAX_LINE_COUNT = 6;
const MAX_CHARACTER_COUNT = 280;
// Bounded, so that text in a script without spaces is not dropped as one word.
const LAST_WORD_PATTERN = /\s\S{0,20}$/;
const TRAILING_SEPARATOR_PATTERN = /[\s.,;:]+$/;

/** The start of a long text, or null if all of `text` fits in the feed. */
export function buildExcerpt(text: string): string | null {
  const firstLines = text.split("\n", MAX_LINE_COUNT).join("\n");
  const excerpt = truncateText(firstLines, MAX_CHARACTER_COUNT);
  if (excerpt === text) return null;
  const wholeWords = excerpt === firstLines ? excerpt : excerpt.replace(LAST_WORD_PATTERN, "");
  return `${wholeWords.replace(TRAILING_SEPARATOR_PATTERN, "")}…`;
}
