import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildCourse } from "../../../testing/courseFactories";
import { buildErrorBody, buildPage } from "../../../testing/factories";
import { createEditorApp, enterText, listPublishedBodies } from "../../../testing/postEditor";
import { buildPost, servePosts } from "../../../testing/postFactories";
import { type TestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import { buildTour } from "../../../testing/tourFactories";
import { pressButton } from "../../../testing/userActions";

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
