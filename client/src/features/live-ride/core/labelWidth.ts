// In points, for the label's font: Barlow SemiBold at size 13.
const PADDING_WIDTH = 18;
const DEFAULT_CHARACTER_WIDTH = 8.5;
const CHARACTER_CLASSES = [
  { pattern: /[ ·.Iijl]/, width: 3 },
  { pattern: /[frt1]/, width: 5 },
  { pattern: /[mwW]/, width: 11 },
  { pattern: /[a-z\d]/, width: 7 },
  // East Asian scripts and emoji.
  { pattern: /[\u2600-\uffff]/, width: 14 },
];

function getCharacterWidth(character: string): number {
  const characterClass = CHARACTER_CLASSES.find(({ pattern }) => pattern.test(character));
  return characterClass?.width ?? DEFAULT_CHARACTER_WIDTH;
}

/** The layout needs a width before the label is rendered, and React Native measures only then. */
export function estimateLabelWidth(text: string): number {
  const textWidth = Array.from(text, getCharacterWidth).reduce((sum, width) => sum + width, 0);
  return Math.ceil(textWidth) + PADDING_WIDTH;
}
