import { fireEvent, screen } from "@testing-library/react-native";

import { buildErrorBody, buildRider } from "../../../testing/factories";
import { buildPost } from "../../../testing/postFactories";
import { createTestApp } from "../../../testing/testApp";
import { pressButton } from "../../../testing/userActions";

describe("an existing post", () => {
  it("is saved with the new text and without the removed photo", async () => {
    const app = createTestApp();
    app.api
      .onGet("/posts/own")
      .reply(200, buildPost({ id: "own", photoUrls: ["/media/a.jpg", "/media/b.jpg"] }));
    await app.renderRoute("/posts/own/edit");
    fireEvent.changeText(await screen.findByLabelText("Your story"), "Wet after all.");
    await pressButton("Remove photo 1");

    await pressButton("Save");

    const [request] = app.api.history.patch;
    expect(request.url).toBe("/posts/own");
    expect(JSON.parse(request.data)).toMatchObject({
      text: "Wet after all.",
      photoUrls: ["/media/b.jpg"],
    });
  });

  async function renderPostWithHiddenLink() {
    const app = createTestApp();
    app.api.onGet("/posts/own").reply(200, buildPost({ id: "own", hasHiddenLink: true }));
    await app.renderRoute("/posts/own/edit");
    fireEvent.changeText(await screen.findByLabelText("Your story"), "Wet after all.");
    return app;
  }

  it("keeps a link that its author can no longer see", async () => {
    const app = await renderPostWithHiddenLink();

    await pressButton("Save");

    expect(JSON.parse(app.api.history.patch[0].data)).toEqual({
      text: "Wet after all.",
      photoUrls: [],
    });
  });

  it("loses a hidden link when its author removes it", async () => {
    const app = await renderPostWithHiddenLink();
    await pressButton("Remove link");

    await pressButton("Save");

    expect(JSON.parse(app.api.history.patch[0].data)).toMatchObject({
      tourId: null,
      courseId: null,
    });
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
