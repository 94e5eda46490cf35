import type { CurrentUserResponse, ErrorResponse, UserSummary } from "../api/generated";
import type { LocationFix } from "../ports/LocationProvider";

export function buildCurrentUser(
  overrides: Partial<CurrentUserResponse> = {},
): CurrentUserResponse {
  return {
    id: "marta",
    email: "marta@example.com",
    nickname: "Marta",
    bikeModel: null,
    photoUrl: null,
    createdAt: "2027-01-01T00:00:00Z",
    deletionRequestedAt: null,
    ...overrides,
  };
}

/** The id is the nickname in lower case, so `buildRider("Marta")` is the current user. */
export function buildRider(nickname: string): UserSummary {
  return { id: nickname.toLowerCase(), nickname, bikeModel: null, photoUrl: null };
}

export function buildErrorBody(code: ErrorResponse["code"], fields: Partial<ErrorResponse> = {}) {
  return { code, message: code, ...fields };
}

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    lat: 41.3,
    lon: 2,
    ts: Date.now(),
    accuracyM: 5,
    altitudeM: null,
    speedMps: null,
    courseDegrees: null,
    ...overrides,
  };
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}
