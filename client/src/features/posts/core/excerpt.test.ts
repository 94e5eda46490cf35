import { buildExcerpt } from "./excerpt";

it("has no excerpt for a text of 280 characters", () => {
  expect(buildExcerpt("a".repeat(280))).toBeNull();
});

it("cuts after 280 characters without splitting an emoji", () => {
  expect(buildExcerpt(`a${"🛵".repeat(280)}`)).toBe(`a${"🛵".repeat(279)}…`);
});

it("does not end in the middle of a word", () => {
  expect(buildExcerpt(`${"a".repeat(275)} hairpins`)).toBe(`${"a".repeat(275)}…`);
});

it("puts no punctuation before the ellipsis", () => {
  expect(buildExcerpt(`${"a".repeat(275)}, hairpins`)).toBe(`${"a".repeat(275)}…`);
});

it("cuts after six lines", () => {
  expect(buildExcerpt("1\n2\n3\n4\n5\n6\n7")).toBe("1\n2\n3\n4\n5\n6…");
});
