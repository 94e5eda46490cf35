import type { LocalPhoto, PhotoPicker, PhotoSource, PickOptions } from "../ports/PhotoPicker";

function buildLocalPhoto(name: string): LocalPhoto {
  const uri = `file:///cache/${name}`;
  return { uri, file: { uri, name, type: "image/jpeg" } };
}

export class FakePhotoPicker implements PhotoPicker {
  /** What the rider selects when the picker opens. */
  selectedFileNames = ["first.jpg"];
  pickPhotos = jest.fn(async (_source: PhotoSource, { maxCount }: PickOptions) =>
    this.selectedFileNames.slice(0, maxCount).map(buildLocalPhoto),
  );
  deleteCachedPhotos = jest.fn(async () => {});
}
