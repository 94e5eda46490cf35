export const MAX_NAMED_FRIEND_COUNT = 2;

/** "You both know Jordi and Neus", or "You both know Jordi, Neus and 3 more". */
export function describeMutualFriends(nicknames: readonly string[]): string {
  const namedFriends = nicknames.slice(0, MAX_NAMED_FRIEND_COUNT);
  const remainingCount = nicknames.length - namedFriends.length;
  return remainingCount === 0
    ? `You both know ${namedFriends.join(" and ")}`
    : `You both know ${namedFriends.join(", ")} and ${remainingCount} more`;
}
