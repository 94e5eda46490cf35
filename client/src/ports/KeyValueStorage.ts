export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Android holds 6 MB in total, and cannot read a value over 2 MB. */
export interface DeviceStorage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
}
