import { screen } from "@testing-library/react-native";

import { buildErrorBody } from "../../../testing/factories";
import { createEditorApp, enterText, listPublishedBodies } from "../../../testing/postEditor";
import { pressButton } from "../../../testing/userActions";

describe("photos", () => {
  it("are sent in the order in which they were picked", async () => {
    const app = createEditorApp();
    app.adapters.photoPicker.selectedFileNames = ["a.jpg", "b.jpg"];
    await app.renderRoute("/posts/new");
    await pressButton("Choose photo");

    await pressButton("Post");

    expect(listPublishedBodies(app)).toMatchObject([
      { photoUrls: ["/media/1.jpg", "/media/2.jpg"] },
    ]);
  });

  it("are limited to five", async () => {
    const app = createEditorApp();
    await app.renderRoute("/posts/new");
    await pressButton("Take photo");
    app.adapters.photoPicker.selectedFileNames = ["a.jpg", "b.jpg", "c.jpg", "d.jpg", "e.jpg"];

    await pressButton("Choose photo");

    expect(screen.getByText("5 of 5")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Choose photo" })).toBeNull();
  });

  it("show the progress of their upload", async () => {
    const app = createEditorApp();
    app.api.onPost("/media").reply(({ onUploadProgress }) => {
      onUploadProgress?.({ progress: 0.4, loaded: 40, bytes: 40, lengthComputable: true });
      return new Promise(() => {});
    });
    await app.renderRoute("/posts/new");
    await pressButton("Choose photo");

    await pressButton("Post");

    expect(screen.getByLabelText("Uploading photo")).toHaveAccessibilityValue({ now: 40 });
  });

  it("stay in the draft, with its text, after a failed upload", async () => {
    await createEditorApp({ failingUploadNumber: 1 }).renderRoute("/posts/new");
    await enterText("Fresh tarmac.");
    await pressButton("Choose photo");

    await pressButton("Post");

    expect(screen.getByText("Not sent yet")).toBeVisible();
    expect(screen.getByLabelText("Your story")).toHaveDisplayValue("Fresh tarmac.");
  });

  it("are all marked as unsent from the failed upload on", async () => {
    const app = createEditorApp({ failingUploadNumber: 2 });
    app.adapters.photoPicker.selectedFileNames = ["a.jpg", "b.jpg", "c.jpg"];
    await app.renderRoute("/posts/new");
    await pressButton("Choose photo");

    await pressButton("Post");

    expect(screen.getAllByText("Not sent yet")).toHaveLength(2);
  });

  it("show which one the server refused", async () => {
    const app = createEditorApp();
    app.api.onPost("/media").reply(413, buildErrorBody("payload_too_large"));
    app.adapters.photoPicker.selectedFileNames = ["a.jpg", "b.jpg"];
    await app.renderRoute("/posts/new");
    await pressButton("Choose photo");

    await pressButton("Post");

    expect(screen.getAllByText("Can’t be used")).toHaveLength(1);
  });

  it("are not uploaded twice by a retry", async () => {
    const app = createEditorApp({ failingUploadNumber: 2 });
    app.adapters.photoPicker.selectedFileNames = ["a.jpg", "b.jpg"];
    await app.renderRoute("/posts/new");
    await pressButton("Choose photo");
    await pressButton("Post");

    await pressButton("Post");

    expect(listPublishedBodies(app)).toMatchObject([
      { photoUrls: ["/media/1.jpg", "/media/3.jpg"] },
    ]);
  });

  it("are uploaded again after their upload expired", async () => {
    const app = createEditorApp();
    app.api.onPost("/posts").reply(422, buildErrorBody("photo_unavailable"));
    await app.renderRoute("/posts/new");
    await pressButton("Choose photo");
    await pressButton("Post");

    await pressButton("Post");

    expect(listPublishedBodies(app)[1].photoUrls).toEqual(["/media/2.jpg"]);
  });

  it("over 10 MB are explained", async () => {
    const app = createEditorApp();
    app.api.onPost("/media").reply(413, buildErrorBody("payload_too_large"));
    await app.renderRoute("/posts/new");
    await pressButton("Choose photo");

    await pressButton("Post");

    expect(screen.getByText(/That photo is over 10 MB/)).toBeVisible();
  });

  it.each([
    { permission: "photos", hiddenName: "Choose photo", remainingName: "Take photo" },
    { permission: "camera", hiddenName: "Take photo", remainingName: "Choose photo" },
  ])(
    "lose the $permission source when it is denied",
    async ({ permission, hiddenName, remainingName }) => {
      const app = createEditorApp();
      app.adapters.permissions.statuses = { [permission]: "undetermined" };
      app.adapters.permissions.dialogAnswer = "denied";
      await app.renderRoute("/posts/new");

      await pressButton(hiddenName);

      expect(screen.queryByRole("button", { name: hiddenName })).toBeNull();
      expect(screen.getByRole("button", { name: remainingName })).toBeVisible();
    },
  );
});
