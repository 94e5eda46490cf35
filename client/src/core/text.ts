import { z } from "zod";

// Pasted text can contain these: the byte order mark, and what the server refuses, namely control
// characters other than tab and line breaks, lone surrogates and two noncharacters.
const DISCARDED_CHARACTER_PATTERN = /^[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufeff\ufffe\uffff]$/;
const LINE_BREAK_PATTERN = /\r\n?|\x85/g;

/** Trims and composes text as the server does. Both pass test-vectors/text.json. */
export function normalizeText(text: string): string {
  // Babel's rewrite of a pattern with the u flag also matches the character before a surrogate.
  return Array.from(text)
    .filter((character) => !DISCARDED_CHARACTER_PATTERN.test(character))
    .join("")
    .replace(LINE_BREAK_PATTERN, "\n")
    .normalize("NFC")
    .trim();
}

/** Counts code points, as the server does. `String.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Unlike `String.slice`, never splits a surrogate pair. */
export function truncateText(text: string, maxCharacterCount: number): string {
  return Array.from(text).slice(0, maxCharacterCount).join("");
}

export function getInitial(name: string): string {
  const [firstCharacter = ""] = name;
  return firstCharacter.toUpperCase();
}

interface TextRules {
  minLength?: number;
  maxLength: number;
  tooShortMessage?: string;
}

export function createTextSchema({
  minLength = 0,
  maxLength,
  tooShortMessage = `Use at least ${minLength} characters.`,
}: TextRules): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => countCharacters(text) >= minLength, tooShortMessage)
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `Use up to ${maxLength.toLocaleString("en")} characters.`,
    );
}
