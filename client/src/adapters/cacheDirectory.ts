import { Directory, Paths } from "expo-file-system";

export function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}
