import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, "../..");

export interface DevServer {
  url: string;
  /** Ends the process as a crash would, which leaves its data in place. */
  kill(): Promise<void>;
  /** Starts a new process on the port and the data of the killed one. */
  restart(): Promise<void>;
  /** Ends the process and deletes its data. */
  stop(): Promise<void>;
}

async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

async function startServerProcess(testRunId: string, port: number, dataDirectory: string) {
  const serverArguments = ["-m", "dev.server", "--test-run-id", testRunId];
  const serverProcess = spawn("server/.venv/bin/python", serverArguments, {
    cwd: REPOSITORY_DIRECTORY,
    env: {
      ...process.env,
      PORT: String(port),
      BIND_ADDRESS: "127.0.0.1",
      DATA_DIRECTORY: dataDirectory,
      SEED_DEMO_DATA: "0",
    },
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
    async terminate(signal: NodeJS.Signals) {
      serverProcess.kill(signal);
      await exitPromise;
    },
  };
}

/** Starts the dev server on a database, Redis namespace and data directory of its own. */
export async function startDevServer(): Promise<DevServer> {
  const testRunId = randomBytes(6).toString("hex");
  const port = await findFreePort();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "byway-"));
  let serverProcess = await startServerProcess(testRunId, port, dataDirectory);

  return {
    url: `http://127.0.0.1:${port}`,
    kill: () => serverProcess.terminate("SIGKILL"),
    async restart() {
      serverProcess = await startServerProcess(testRunId, port, dataDirectory);
    },
    async stop() {
      await serverProcess.terminate("SIGTERM");
      await rm(dataDirectory, { recursive: true });
    },
  };
}
