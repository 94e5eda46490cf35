/** Keeps letters and digits of any script, which every file system and navigation unit accepts. */
export function buildGpxFileName(title: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ["Byway"];
  return `${words.join("-")}.gpx`;
}
