import { matchesNickname } from "./nicknameSearch";

it.each([
  ["Neus", "neu", true],
  ["MotoNeus", "NEUS", true],
  ["Núria", "nuria", true],
  ["Nuria", "núr", true],
  ["Jordi", "neu", false],
])("matches %s against “%s”: %s", (nickname, searchText, expected) => {
  expect(matchesNickname(nickname, searchText)).toBe(expected);
});
