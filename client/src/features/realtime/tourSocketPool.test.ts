import { buildErrorBody, buildFix } from "../../testing/factories";
import { createTestDevice } from "../../testing/testDevice";
import { getTourSocketPool } from "./tourSocketPool";

async function openSocket({ serverTime = Date.now() } = {}) {
  const { api, adapters, openAccount } = createTestDevice();
  api.onGet("/users/me").reply(200);
  const account = await openAccount();
  const pool = getTourSocketPool(account);
  const handle = pool.acquireSocket("garraf");
  const transport = adapters.socketTransport;
  transport.acceptConnection("live", serverTime);
  return { api, adapters, account, pool, transport, ...handle };
}

describe("connecting", () => {
  it("connects to the tour's socket", async () => {
    const { transport } = await openSocket();

    expect(transport.requestedUrls).toEqual(["ws://127.0.0.1/tours/garraf/socket"]);
  });

  it("sends the token as the first frame", async () => {
    const { transport } = await openSocket();

    expect(transport.sentFrames).toEqual([{ type: "auth", token: "token" }]);
  });

  it("converts the server's times to the phone's clock", async () => {
    const serverTime = Date.now() + 3_600_000;

    const { socket } = await openSocket({ serverTime });

    expect(socket.convertToDeviceTime(serverTime - 2000)).toBe(Date.now() - 2000);
  });

  it.each([
    ["garraf", true],
    ["montserrat", false],
  ])("when garraf's members change, marks %s as outdated: %s", async (tourId, expected) => {
    const { account, transport } = await openSocket();
    const queryKey = [{ tags: ["tours"], path: { tour_id: tourId } }];
    account.queryClient.setQueryData(queryKey, []);

    transport.emitFrame({ type: "members_changed" });

    expect(account.queryClient.getQueryState(queryKey)?.isInvalidated).toBe(expected);
  });
});

describe("sharing", () => {
  it("opens no second connection for a second handle", async () => {
    const { pool, transport } = await openSocket();

    pool.acquireSocket("garraf");

    expect(transport.requestedUrls).toHaveLength(1);
  });

  it("stays connected while another handle is held", async () => {
    const { pool, transport, release } = await openSocket();
    pool.acquireSocket("garraf");

    release();

    expect(transport.isConnected).toBe(true);
  });

  it("closes with the last handle", async () => {
    const { transport, release } = await openSocket();

    release();

    expect(transport.isConnected).toBe(false);
  });

  it("closes on sign-out", async () => {
    const { account, transport } = await openSocket();

    await account.close("signedOut");

    expect(transport.isConnected).toBe(false);
  });
});

describe("reconnecting", () => {
  it("refuses frames until it has reconnected", async () => {
    const { socket, transport } = await openSocket();

    transport.dropConnection();

    expect(socket.send({ type: "leave_ride" })).toBe(false);
  });

  it("doubles the delay from 1 s up to 30 s", async () => {
    const { transport } = await openSocket();

    const delaysS = Array.from({ length: 7 }, () => {
      const dropTime = Date.now();
      transport.dropConnection();
      while (!transport.isConnected) jest.advanceTimersByTime(1000);
      return (Date.now() - dropTime) / 1000;
    });

    expect(delaysS).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });

  it("starts again from 1 s after a successful connection", async () => {
    const { transport } = await openSocket();
    transport.dropConnection();
    jest.advanceTimersByTime(1000);
    transport.acceptConnection();

    transport.dropConnection();
    jest.advanceTimersByTime(1000);

    expect(transport.isConnected).toBe(true);
  });

  it("reconnects at once when the network returns", async () => {
    const { adapters, transport } = await openSocket();
    adapters.network.setAvailable(false);

    adapters.network.setAvailable(true);

    expect(transport.isConnected).toBe(true);
  });

  it("makes one attempt when the network returns", async () => {
    const { adapters, transport } = await openSocket();
    adapters.network.setAvailable(false);
    const attemptCount = transport.requestedUrls.length;

    adapters.network.setAvailable(true);

    expect(transport.requestedUrls).toHaveLength(attemptCount + 1);
  });

  it("replaces an attempt that began before the network returned", async () => {
    const { adapters, transport } = await openSocket();
    adapters.network.setAvailable(false);
    jest.advanceTimersByTime(5000);
    const attemptCount = transport.requestedUrls.length;

    adapters.network.setAvailable(true);

    expect(transport.requestedUrls.length).toBeGreaterThan(attemptCount);
  });

  it("drops a connection that does not answer the heartbeat", async () => {
    const { socket } = await openSocket();

    jest.advanceTimersByTime(25_000);

    expect(socket.status).toBe("reconnecting");
  });

  it("keeps a connection that answers the heartbeat", async () => {
    const { socket, transport } = await openSocket();
    jest.advanceTimersByTime(15_000);

    transport.emitFrame({ type: "pong", serverTime: Date.now() });
    jest.advanceTimersByTime(10_000);

    expect(socket.status).toBe("open");
  });

  it("retries on a location fix while timers are paused", async () => {
    const { account, adapters, transport } = await openSocket();
    account.device.location.subscribe("background", () => {});
    await jest.advanceTimersByTimeAsync(0);
    transport.dropConnection();
    jest.setSystemTime(Date.now() + 1000);

    adapters.location.emitFixes([buildFix()]);

    expect(transport.isConnected).toBe(true);
  });

  it("does not retry after the rider was removed", async () => {
    const { transport } = await openSocket();

    transport.dropConnection(4404);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(transport.requestedUrls).toHaveLength(1);
  });

  it("signs out when the session has ended", async () => {
    const { account, api, transport } = await openSocket();
    const handleClose = jest.fn();
    account.onClose(handleClose);
    api.onGet("/users/me").reply(401, buildErrorBody("unauthenticated"));

    transport.dropConnection(4401);
    await jest.advanceTimersByTimeAsync(0);

    expect(handleClose).toHaveBeenCalledWith("expired");
  });
});
