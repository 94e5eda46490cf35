import type { TrackPoint, TrackStorage } from "../ports/TrackStorage";

/** The part of expo-sqlite's database that is used. Tests and benchmarks provide it on Node. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<unknown>;
  runAsync(sql: string, ...parameters: string[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, ...parameters: string[]): Promise<Row[]>;
}

const CREATE_SCHEMA = `
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS points (
    track_id TEXT NOT NULL,
    ts INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    alt REAL,
    segment_index INTEGER NOT NULL,
    PRIMARY KEY (track_id, ts)
  ) WITHOUT ROWID;`;

// One statement is atomic, and crosses to the native side once for a batch of any size.
const INSERT_POINTS = `
  INSERT OR IGNORE INTO points (track_id, ts, lat, lon, alt, segment_index)
  SELECT ?, value ->> 'ts', value ->> 'lat', value ->> 'lon', value ->> 'alt', value ->> 'segmentIndex'
  FROM json_each(?)`;

const SELECT_POINTS = `
  SELECT lat, lon, ts, alt, segment_index AS segmentIndex
  FROM points WHERE track_id = ? ORDER BY ts`;

export function createSqlTrackStorage(openDatabase: () => Promise<SqlDatabase>): TrackStorage {
  let databasePromise: Promise<SqlDatabase> | null = null;

  async function initializeDatabase(): Promise<SqlDatabase> {
    const database = await openDatabase();
    await database.execAsync(CREATE_SCHEMA);
    return database;
  }

  /** Concurrent first calls share one connection, since two would lock each other out. */
  function getDatabase(): Promise<SqlDatabase> {
    databasePromise ??= initializeDatabase().catch((error: unknown) => {
      databasePromise = null;
      throw error;
    });
    return databasePromise;
  }

  return {
    async appendPoints(trackId, points) {
      await (await getDatabase()).runAsync(INSERT_POINTS, trackId, JSON.stringify(points));
    },
    async readPoints(trackId) {
      return (await getDatabase()).getAllAsync<TrackPoint>(SELECT_POINTS, trackId);
    },
    async deleteTrack(trackId) {
      await (await getDatabase()).runAsync("DELETE FROM points WHERE track_id = ?", trackId);
    },
    async deleteAllTracks() {
      await (await getDatabase()).runAsync("DELETE FROM points");
    },
  };
}
