import type { TrackPoint } from "../ports/TrackStorage";
import { openMemoryDatabase } from "../testing/memoryDatabase";
import { createSqlTrackStorage } from "./sqlTrackStorage";

const FIRST_POINT: TrackPoint = {
  lat: 41.3000001,
  lon: -1e-7,
  ts: 1_780_000_000_123,
  alt: null,
  segmentIndex: 0,
};
const SECOND_POINT: TrackPoint = {
  lat: 41,
  lon: 1.9876543,
  ts: 1_780_000_001_123,
  alt: -3.5,
  segmentIndex: 1,
};

const openDatabase = jest.fn(openMemoryDatabase);

it("reads the points unchanged, in timestamp order", async () => {
  const storage = createSqlTrackStorage(openDatabase);

  await storage.appendPoints("ordal", [SECOND_POINT, FIRST_POINT]);

  expect(await storage.readPoints("ordal")).toEqual([FIRST_POINT, SECOND_POINT]);
});

it("stores a repeated point once", async () => {
  const storage = createSqlTrackStorage(openDatabase);
  await storage.appendPoints("ordal", [FIRST_POINT]);

  await storage.appendPoints("ordal", [FIRST_POINT, SECOND_POINT]);

  expect(await storage.readPoints("ordal")).toHaveLength(2);
});

it("deletes only the given track", async () => {
  const storage = createSqlTrackStorage(openDatabase);
  await storage.appendPoints("ordal", [FIRST_POINT]);
  await storage.appendPoints("garraf", [FIRST_POINT]);

  await storage.deleteTrack("ordal");

  expect(await storage.readPoints("ordal")).toEqual([]);
  expect(await storage.readPoints("garraf")).toEqual([FIRST_POINT]);
});

it("deletes all tracks", async () => {
  const storage = createSqlTrackStorage(openDatabase);
  await storage.appendPoints("ordal", [FIRST_POINT]);

  await storage.deleteAllTracks();

  expect(await storage.readPoints("ordal")).toEqual([]);
});

it("opens one connection for concurrent first calls", async () => {
  const storage = createSqlTrackStorage(openDatabase);

  await Promise.all([storage.readPoints("ordal"), storage.appendPoints("garraf", [FIRST_POINT])]);

  expect(openDatabase).toHaveBeenCalledTimes(1);
});

it("opens the database again after a failure", async () => {
  const storage = createSqlTrackStorage(openDatabase);
  openDatabase.mockRejectedValueOnce(new Error("database or disk is full"));
  await expect(storage.readPoints("ordal")).rejects.toThrow("disk is full");

  expect(await storage.readPoints("ordal")).toEqual([]);
});
