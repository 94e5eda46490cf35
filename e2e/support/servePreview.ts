/** Serves the exported preview. Unlike `expo serve`, it answers the app's routes with index.html. */
import { createReadStream, statSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

const EXPORT_DIRECTORY = path.resolve(__dirname, "../../dev/preview/dist");
const CONTENT_TYPE_BY_EXTENSION: Record<string, string> = {
  ".css": "text/css",
  ".html": "text/html",
  ".js": "text/javascript",
};

function resolveFile(url = "/") {
  const file = path.join(EXPORT_DIRECTORY, new URL(url, "http://localhost").pathname);
  const isFile = statSync(file, { throwIfNoEntry: false })?.isFile();
  return isFile ? file : path.join(EXPORT_DIRECTORY, "index.html");
}

const server = createServer((request, response) => {
  const file = resolveFile(request.url);
  const contentType = CONTENT_TYPE_BY_EXTENSION[path.extname(file)] ?? "application/octet-stream";
  createReadStream(file).pipe(response.setHeader("Content-Type", contentType));
});

server.listen(0, "127.0.0.1", () => {
  const { port } = server.address() as AddressInfo;
  console.log(`Preview: http://127.0.0.1:${port}`);
});
