import { fireEvent, screen } from "@testing-library/react-native";

import { listRequestBodies } from "./fakeApi";
import { buildPost } from "./postFactories";
import { createTestApp, type TestApp } from "./testApp";

export function listPublishedBodies(app: TestApp) {
  return listRequestBodies(app.api, "post", "/posts");
}

/** The nth upload request gets the URL "/media/n.jpg", unless n is `failingUploadNumber`. */
export function createEditorApp({ failingUploadNumber = 0 } = {}) {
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

export async function enterText(text: string) {
  fireEvent.changeText(await screen.findByLabelText("Your story"), text);
}
