import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildCourse } from "../../../testing/courseFactories";
import { buildErrorBody, buildPage } from "../../../testing/factories";
import { listRequestBodies } from "../../../testing/fakeApi";
import { buildPost, servePosts } from "../../../testing/postFactories";
import { createTestApp, type TestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import { buildTour } from "../../../testing/tourFactories";
import { pressButton } from "../../../testing/userActions";

function listPublishedBodies(app: TestApp) {
  return listRequestBodies(app.api, "post", "/posts");
}

/** The nth upload request gets the URL "/media/n.jpg", unless n is `failingUploadNumber`. */
function createEditorApp({ failingUploadNumber = 0 } = {}) {
  const app = createTestApp();
  app.api.onPost("/media").reply(() => {
    const uploadNumber = app.api.history.post.filter(({ url }) => url === "/media").length;
    return uploadNumber === failingUploadNumber
      ? [503]
      : [201, { url: `/media/${uploadNumber}.jpg` }];
  });
  app.api.onPost("/posts").reply(201, buildPost());
  return app;
}

async function enterText(text: string) {
  fireEvent.changeText(await screen.findByLabelText("Your story"), text);
}

async function writePostWithTourLink(app: TestApp) {
  const tour = buildTour({ id: "garraf", title: "Garraf bends" });
  app.api.onGet("/tours/upcoming").reply(200, buildPage([tour]));
  await app.renderRoute("/posts/new");
  await enterText("Who’s in?");
  await pressButton("Link a tour or course");
  await pressButton(/Garraf bends/);
}

async function writePostWithCourseLink(app: TestApp) {
  app.api.onGet("/courses/mine").reply(200, buildPage([buildCourse({ isPublic: false })]));
  await app.renderRoute("/posts/new");
  await enterText("Worth the detour.");
  await pressButton("Link a tour or course");
  fireEvent.press(screen.getByRole("tab", { name: "Courses" }));
  await pressButton(/Ordal pass/);
}

describe("a new post", () => {
  it("appears in the feed although the feed fails to reload", async () => {
    const app = createEditorApp();
    servePosts(app.api, []);
    await app.renderRoute("/feed");
    await pressButton("New post");
    await enterText("Fresh tarmac.");
    app.api.onPost("/posts").reply(201, buildPost({ text: "Fresh tarmac." }));
    app.api.onGet("/posts").reply(500);

    await pressButton("Post");

    expect(await screen.findByText("Fresh tarmac.")).toBeOnTheScreen();
  });

  it.each([
    { text: " ", expectedMessage: "Write something or add a photo." },
    { text: "a".repeat(2001), expectedMessage: "Use up to 2,000 characters." },
  ])("is refused with: $expectedMessage", async ({ text, expectedMessage }) => {
    await createEditorApp().renderRoute("/posts/new");
    await enterText(text);

    await pressButton("Post");

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it("sends the linked tour", async () => {
    const app = createEditorApp();
    await writePostWithTourLink(app);

    await pressButton("Post");

    expect(listPublishedBodies(app)).toMatchObject([{ tourId: "garraf", courseId: null }]);
  });

  it("offers past tours first when none is upcoming", async () => {
    const app = createEditorApp();
    app.api.onGet("/tours/upcoming").reply(200, buildPage([]));
    app.api.onGet("/tours/past").reply(200, buildPage([buildTour({ title: "Cava run" })]));
    await app.renderRoute("/posts/new");

    await pressButton("Link a tour or course");

    expect(await screen.findByText("Cava run")).toBeOnTheScreen();
  });

  it("offers courses first when the rider has no tours", async () => {
    const app = createEditorApp();
    app.api.onGet("/tours/upcoming").reply(200, buildPage([]));
    app.api.onGet("/tours/past").reply(200, buildPage([]));
    app.api.onGet("/courses/mine").reply(200, buildPage([buildCourse()]));
    await app.renderRoute("/posts/new");

    await pressButton("Link a tour or course");

    expect(await screen.findByText("Ordal pass")).toBeOnTheScreen();
  });

  it("sends the linked course", async () => {
    const app = createEditorApp();
    await writePostWithCourseLink(app);

    await pressButton("Post");

    expect(listPublishedBodies(app)).toMatchObject([{ tourId: null, courseId: "ordal" }]);
  });

  it("says that others will not see its link to a private course", async () => {
    await writePostWithCourseLink(createEditorApp());

    expect(screen.getByText(/Only you will see this link/)).toBeVisible();
  });

  it("says that every rider can see it", async () => {
    await createEditorApp().renderRoute("/posts/new");

    expect(screen.getByText("Every rider on Byway can see it")).toBeVisible();
  });

  it("explains a link that is no longer available", async () => {
    const app = createEditorApp();
    app.api.onPost("/posts").reply(404, buildErrorBody("not_found"));
    await writePostWithTourLink(app);

    await pressButton("Post");

    expect(screen.getByText(/Remove the link and try again/)).toBeVisible();
  });

  it("is retried with the same id", async () => {
    const app = createEditorApp();
    app.api.onPost("/posts").timeout();
    await app.renderRoute("/posts/new");
    await enterText("Fresh tarmac.");
    await pressButton("Post");

    await pressButton("Post");

    const [firstBody, secondBody] = listPublishedBodies(app);
    expect(firstBody.id).toHaveLength(36);
    expect(secondBody.id).toBe(firstBody.id);
  });

  it("cannot be sent offline", async () => {
    const app = createEditorApp();
    await app.renderRoute("/posts/new");

    act(() => app.adapters.network.setAvailable(false));

    expect(screen.getByRole("button", { name: "Post" })).toBeDisabled();
  });

  it("is not published when it is discarded during its upload", async () => {
    const app = createEditorApp();
    app.api.onPost("/media").withDelayInMs(5000).reply(201, { url: "/media/1.jpg" });
    await app.renderRoute("/feed");
    await pressButton("New post");
    await pressButton("Choose photo");
    await pressButton("Post");

    await pressButton("Back");
    await pressButton("Discard");

    await advanceTime(5000);
    expect(listPublishedBodies(app)).toEqual([]);
  });

  it("cannot be discarded once its photos are uploaded and it is being published", async () => {
    const app = createEditorApp();
    app.api.onPost("/media").withDelayInMs(5000).reply(201, { url: "/media/1.jpg" });
    app.api.onPost("/posts").withDelayInMs(5000).reply(201, buildPost());
    await app.renderRoute("/feed");
    await pressButton("New post");
    await pressButton("Choose photo");
    await pressButton("Post");
    await pressButton("Back");
    await advanceTime(5000);

    await pressButton("Discard");

    expect(screen.getByText(/Too late to discard/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/posts/new");
  });

  it("is not discarded without a question", async () => {
    await createEditorApp().renderRoute("/feed");
    await pressButton("New post");
    await pressButton("Choose photo");

    await pressButton("Back");

    expect(screen.getByText("Discard this post?")).toBeOnTheScreen();
  });
});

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
