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

/** Takes the digits from typed or pasted text, such as "123 456" or the email's subject. */
export function extractCode(text: string): string {
  return text.normalize("NFKC").replace(/\D/g, "").slice(0, CODE_LENGTH);
}
