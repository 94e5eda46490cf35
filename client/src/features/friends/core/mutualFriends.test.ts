import { describeMutualFriends } from "./mutualFriends";

it.each([
  [["Jordi"], "You both know Jordi"],
  [["Jordi", "Neus"], "You both know Jordi and Neus"],
  [["Jordi", "Neus", "Pau", "Laia"], "You both know Jordi, Neus and 2 more"],
])("describes %j", (nicknames, expected) => {
  expect(describeMutualFriends(nicknames)).toBe(expected);
});
