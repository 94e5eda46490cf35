import { getDocumentAsync } from "expo-document-picker";

import { documentPicker } from "./documentPicker";

const mockDeleteDirectory = jest.fn();

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: {},
  Directory: jest.fn((_parent, name) => ({
    exists: true,
    delete: () => mockDeleteDirectory(name),
  })),
}));

it("gives a file without a MIME type one, which Android's upload requires", async () => {
  const asset = { uri: "file:///cache/ride.gpx", name: "ride.gpx", size: 2048, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await documentPicker.pickDocument()).toEqual({
    file: { uri: "file:///cache/ride.gpx", name: "ride.gpx", type: "application/octet-stream" },
    name: "ride.gpx",
    sizeBytes: 2048,
  });
});

it("deletes the cached copies of picked files", () => {
  documentPicker.deletePickedFiles();

  expect(mockDeleteDirectory).toHaveBeenCalledWith("DocumentPicker");
});

it("resolves to null when the rider cancels", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});
