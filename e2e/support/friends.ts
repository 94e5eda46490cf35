import type { Rider } from "./rider";

export async function createFriendship(requester: Rider, addressee: Rider) {
  await requester.callApi("PUT", `/friend-requests/${addressee.id}`);
  await addressee.callApi("POST", `/friend-requests/${requester.id}/accept`);
}
