import { fireEvent, screen } from "@testing-library/react-native";

import type { PostResponse } from "../../../api/generated";
import { buildErrorBody, buildRider } from "../../../testing/factories";
import { listRequestBodies } from "../../../testing/fakeApi";
import { buildPost } from "../../../testing/postFactories";
import { createTestApp } from "../../../testing/testApp";
import { pressButton } from "../../../testing/userActions";

async function renderEditor(overrides: Partial<PostResponse> = {}) {
  const app = createTestApp();
  app.api.onGet("/posts/own").reply(200, buildPost({ id: "own", ...overrides }));
  await app.renderRoute("/posts/own/edit");
  await screen.findByLabelText("Your story");
  return { listSavedBodies: () => listRequestBodies(app.api, "patch", "/posts/own") };
}

describe("an existing post", () => {
  it("is saved with the new text", async () => {
    const { listSavedBodies } = await renderEditor();
    fireEvent.changeText(screen.getByLabelText("Your story"), "Wet after all.");

    await pressButton("Save");

    expect(listSavedBodies()).toMatchObject([{ text: "Wet after all." }]);
  });

  it("is saved without a removed photo", async () => {
    const { listSavedBodies } = await renderEditor({ photoUrls: ["/media/a.jpg", "/media/b.jpg"] });
    await pressButton("Remove photo 1");

    await pressButton("Save");

    expect(listSavedBodies()).toMatchObject([{ photoUrls: ["/media/b.jpg"] }]);
  });

  it("keeps a link that its author can no longer see", async () => {
    const { listSavedBodies } = await renderEditor({ hasHiddenLink: true });

    await pressButton("Save");

    expect(listSavedBodies()).toEqual([{ text: "Dry roads today.", photoUrls: [] }]);
  });

  it("loses a hidden link when its author removes it", async () => {
    const { listSavedBodies } = await renderEditor({ hasHiddenLink: true });
    await pressButton("Remove link");

    await pressButton("Save");

    expect(listSavedBodies()).toMatchObject([{ tourId: null, courseId: null }]);
  });

  it.each([
    { condition: "deleted", status: 404, body: buildErrorBody("not_found") },
    { condition: "another rider's", status: 200, body: buildPost({ author: buildRider("Jordi") }) },
  ])("is unavailable when it is $condition", async ({ status, body }) => {
    const app = createTestApp();
    app.api.onGet("/posts/other").reply(status, body);

    await app.renderRoute("/posts/other/edit");

    expect(await screen.findByText("This post isn’t available")).toBeVisible();
  });
});
