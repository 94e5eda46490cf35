import { z } from "zod";

/** Mirrors the server's normalization, so that both sides count the same characters. */
export function normalizeText(text: string): string {
  return text.normalize("NFC").replaceAll("\r\n", "\n").trim();
}

/** Counts code points, as the server does. `String.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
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
