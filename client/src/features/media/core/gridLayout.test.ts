import { buildGridRows } from "./gridLayout";

it.each([
  { urls: "a", expectedRows: ["a"] },
  { urls: "ab", expectedRows: ["ab"] },
  { urls: "abc", expectedRows: ["a", "bc"] },
  { urls: "abcd", expectedRows: ["ab", "cd"] },
  { urls: "abcde", expectedRows: ["ab", "cde"] },
])("arranges $urls.length photos as $expectedRows", ({ urls, expectedRows }) => {
  expect(buildGridRows([...urls]).map((row) => row.urls.join(""))).toEqual(expectedRows);
});
