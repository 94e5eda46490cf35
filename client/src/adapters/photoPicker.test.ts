import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";

import { photoPicker } from "./photoPicker";

const mockDeleteDirectory = jest.fn();

jest.mock("expo-file-system", () => ({
  Paths: {},
  Directory: jest.fn((_parent, name) => ({
    exists: true,
    delete: () => mockDeleteDirectory(name),
  })),
}));
jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

function arrangeSelection({ width = 800, height = 600 } = {}) {
  const assets = [{ uri: "file:///original.heic", width: 0, height: 0 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets });
  const saveAsync = jest.fn(async ({ format }) => ({ uri: `file:///converted.${format}` }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return context;
}

it("converts a HEIC photo to a JPEG upload", async () => {
  arrangeSelection();

  const [photo] = await photoPicker.pickPhotos("photos", { maxCount: 5 });

  expect(photo?.file).toEqual({
    uri: "file:///converted.jpeg",
    name: "photo.jpg",
    type: "image/jpeg",
  });
});

it.each([
  { width: 4032, height: 3024, expectedResizes: [{ width: 2048 }] },
  { width: 3024, height: 4032, expectedResizes: [{ height: 2048 }] },
  { width: 2048, height: 1536, expectedResizes: [] },
])("fits $width × $height into 2048 pixels", async ({ expectedResizes, ...size }) => {
  const context = arrangeSelection(size);

  await photoPicker.pickPhotos("photos", { maxCount: 5 });

  expect(context.resize.mock.calls.flat()).toEqual(expectedResizes);
});

it("limits the selection to maxCount", async () => {
  arrangeSelection();

  await photoPicker.pickPhotos("photos", { maxCount: 2 });

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 2 }),
  );
});

it("returns no photos when the rider cancels", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos("photos", { maxCount: 5 })).toEqual([]);
});

it("opens the camera with a square crop for a profile picture", async () => {
  arrangeSelection();

  await photoPicker.pickPhotos("camera", { maxCount: 1, isSquare: true });

  expect(launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      allowsEditing: true,
      aspect: [1, 1],
      allowsMultipleSelection: false,
    }),
  );
});

it("deletes the cached copies of picked and downloaded photos", async () => {
  await photoPicker.deleteCachedPhotos();

  expect(mockDeleteDirectory.mock.calls.flat()).toEqual(["ImagePicker", "ImageManipulator"]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
