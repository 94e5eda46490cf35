import { spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import path from "node:path";

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, "../..");

async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** Starts the dev server on a database, Redis namespace and data directory of its own. */
export async function startDevServer() {
  const port = await findFreePort();
  const serverProcess = spawn("server/.venv/bin/python", ["-m", "dev.server", "--temporary"], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, PORT: String(port), BIND_ADDRESS: "127.0.0.1", SEED_DEMO_DATA: "0" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitPromise = once(serverProcess, "exit");

  await new Promise<void>((resolve, reject) => {
    serverProcess.stdout.on("data", (output) => {
      if (String(output).includes("Byway server:")) resolve();
    });
    exitPromise.then(
      ([exitCode]) => reject(new Error(`Dev server exited with ${exitCode}`)),
      reject,
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      serverProcess.kill("SIGTERM");
      await exitPromise;
    },
  };
}
