/** `npm run dev`: the dev server, Metro for the phone, and the browser preview. */
import concurrently from "concurrently";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

const PHONE_METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal);
  if (lanInterface === undefined) throw new Error("--lan requires an IPv4 network interface");
  return lanInterface.address;
}

const { values: options } = parseArgs({ options: { lan: { type: "boolean", default: false } } });
const bindAddress = options.lan ? findLanAddress() : "127.0.0.1";
const env = {
  BIND_ADDRESS: bindAddress,
  EXPO_PUBLIC_API_URL: `http://${bindAddress}:${process.env.PORT ?? 8000}`,
  // Together these let Expo start without internet access, and without advertising over mDNS.
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

const { result } = concurrently(
  [
    { name: "server", command: "npm run --silent dev:server", env },
    {
      name: "phone",
      command: `expo start --dev-client --port ${PHONE_METRO_PORT} --host ${options.lan ? "lan" : "localhost"}`,
      cwd: "client",
      env,
    },
    {
      name: "preview",
      command: `expo start --port ${PREVIEW_PORT} --host localhost`,
      cwd: "dev/preview",
      env,
    },
  ],
  { killOthersOn: ["failure", "success"], prefixColors: ["green", "blue", "magenta"] },
);

console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
console.log(`Development build on a phone: http://${bindAddress}:${PHONE_METRO_PORT}`);
// The process that failed has already printed its error.
result.catch(() => process.exit(1));
