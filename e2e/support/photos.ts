import type { Phone } from "./phone";

/** Presses a button that opens the photo picker, and selects `images` in it. */
export async function pickPhotos(phone: Phone, buttonName: string, images: Buffer[]) {
  const fileChooserPromise = phone.page.waitForEvent("filechooser");
  await phone.getButton(buttonName).click();
  const files = images.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: "image/jpeg",
    buffer,
  }));
  await (await fileChooserPromise).setFiles(files);
}

/** A screenshot serves as the photo, so that the repository needs no image file. */
export function createJpeg(phone: Phone) {
  return phone.page.screenshot({ type: "jpeg" });
}
