import vectors from "../../../test-vectors/text.json";
import { countCharacters, normalizeText } from "./text";

it.each(vectors.valid)("normalizes text with $name as the server does", ({ text, normalized }) => {
  expect(normalizeText(text)).toBe(normalized);
});

it.each(vectors.valid)("counts text with $name as the server does", ({ text, length }) => {
  expect(countCharacters(text)).toBe(length);
});

it.each(vectors.forbidden)("removes $name, which the server refuses", ({ text, cleaned }) => {
  expect(normalizeText(text)).toBe(cleaned);
});
