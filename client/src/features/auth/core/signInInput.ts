import { z } from "zod";

export const CODE_LENGTH = 6;

/** Reduces what contacts, mail apps and Japanese keyboards produce to the bare address. */
function normalizeEmail(text: string): string {
  const plainText = text.normalize("NFKC").replace(/\p{Cf}/gu, "");
  const address = /<(.+)>/.exec(plainText)?.[1] ?? plainText;
  return address
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, "");
}

export const emailFormSchema = z.object({
  email: z
    .string()
    .overwrite(normalizeEmail)
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, "Enter an email address like you@example.com."),
});

/**
 * Takes the digits from typed or pasted text, such as "123 456" or the email's subject. A whole
 * code that is pasted or autofilled after `previousCode` replaces it.
 */
export function extractCode(text: string, previousCode: string): string {
  const digits = text.normalize("NFKC").replace(/\D/g, "");
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : "";
  return (addedDigits.length >= CODE_LENGTH ? addedDigits : digits).slice(0, CODE_LENGTH);
}
