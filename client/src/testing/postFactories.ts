import type MockAdapter from "axios-mock-adapter";

import type { PostResponse } from "../api/generated";
import { buildPage, buildRider } from "./factories";

/** A post by Marta, the current user, unless `author` says otherwise. */
export function buildPost(overrides: Partial<PostResponse> = {}): PostResponse {
  const author = overrides.author ?? buildRider("Marta");
  return {
    id: "post-1",
    authorId: author.id,
    author,
    text: "Dry roads today.",
    photoUrls: [],
    tourId: null,
    tour: null,
    courseId: null,
    course: null,
    hasHiddenLink: false,
    createdAt: "2027-01-09T08:00:00Z",
    ...overrides,
  };
}

export function servePosts(api: MockAdapter, posts: PostResponse[]) {
  api.onGet("/posts").reply(200, buildPage(posts));
}
