import type { ChatMessageResponse } from "../../api/generated";
import { buildFix, buildPage } from "../../testing/factories";
import {
  buildLiveTour,
  buildPositionFrame,
  buildRidingFix,
  buildSignal,
  RIDE_MEMBERS,
} from "../../testing/rideFactories";
import { createTestDevice } from "../../testing/testDevice";
import { serveTour } from "../../testing/tourFactories";
import { getVoiceChat } from "../voice/voiceChat";
import { getRideSession } from "./rideSession";

const HOUR_MS = 3_600_000;

/** No screen is rendered, as when the rider has minimised the ride or locked the phone. */
async function joinRide({ serverTime = Date.now() } = {}) {
  const { api, adapters, openAccount } = createTestDevice();
  const storedMessages: ChatMessageResponse[] = [];
  serveTour(api, buildLiveTour(), RIDE_MEMBERS);
  api.onGet("/tours/garraf/messages").reply(() => [200, buildPage(storedMessages)]);
  api.onGet("/users/me").reply(200);
  const account = await openAccount();
  const session = getRideSession(account);
  const transport = adapters.socketTransport;
  await session.joinRide(buildLiveTour());
  transport.acceptConnection("live", serverTime);
  await jest.advanceTimersByTimeAsync(0);

  const getRiders = () => session.store.getState().ride?.tracker.store.getState().riders;
  async function restoreNetwork() {
    adapters.network.setAvailable(true);
    transport.acceptConnection();
    await jest.advanceTimersByTimeAsync(0);
  }
  return {
    ...adapters,
    api,
    account,
    session,
    transport,
    storedMessages,
    getRiders,
    restoreNetwork,
  };
}

type JoinedRide = Awaited<ReturnType<typeof joinRide>>;

describe("sending positions", () => {
  it("tracks in the background", async () => {
    const { location } = await joinRide();

    expect(location.mode).toBe("background");
  });

  it("sends every third fix while moving, without timers", async () => {
    const { location, transport } = await joinRide();

    for (const progressM of [0, 20, 40, 60, 80, 100, 120]) {
      location.emitFixes([buildRidingFix(progressM)]);
      jest.setSystemTime(Date.now() + 1000);
    }

    expect(transport.listSentFrames("position")).toHaveLength(3);
  });

  it("sends every 15th fix while stationary", async () => {
    const { location, transport } = await joinRide();

    for (let elapsedS = 0; elapsedS <= 30; elapsedS += 1) {
      location.emitFixes([buildFix({ speedMps: 0 })]);
      transport.emitFrame({ type: "pong", serverTime: Date.now() });
      jest.setSystemTime(Date.now() + 1000);
    }

    expect(transport.listSentFrames("position")).toHaveLength(3);
  });

  it("sends the coordinate, heading and speed, rounded to the accuracy of GPS", async () => {
    const { location, transport } = await joinRide();

    location.emitFixes([
      buildFix({ lat: 41.31234567, lon: 2.00000012, courseDegrees: 89.6, speedMps: 17.24 }),
    ]);

    expect(transport.listSentFrames("position")).toMatchObject([
      { lat: 41.312346, lon: 2, heading: 90, speedMps: 17.2 },
    ]);
  });

  it("dates a position by the server's clock", async () => {
    const { location, transport } = await joinRide({ serverTime: 1_800_000_000_000 });

    location.emitFixes([buildRidingFix(0)]);

    expect(transport.listSentFrames("position")).toMatchObject([{ ts: 1_800_000_000_000 }]);
  });

  it("ignores a fix at (0, 0)", async () => {
    const { location, transport } = await joinRide();

    location.emitFixes([buildFix({ lat: 0, lon: 0 })]);

    expect(transport.listSentFrames("position")).toEqual([]);
  });

  it("sends the latest position as soon as it has reconnected", async () => {
    const { location, network, transport, restoreNetwork } = await joinRide();
    network.setAvailable(false);
    location.emitFixes([buildFix({ lat: 41.31 }), buildFix({ lat: 41.32 })]);

    await restoreNetwork();

    expect(transport.listSentFrames("position")).toMatchObject([{ lat: 41.32 }]);
  });
});

describe("receiving positions", () => {
  it("dates a position by the phone's clock", async () => {
    const serverTime = Date.now() - HOUR_MS;
    const { transport, getRiders } = await joinRide({ serverTime });

    transport.emitFrame(buildPositionFrame({ jordi: 100 }, { ts: serverTime }));

    expect(getRiders()?.get("jordi")?.position.ts).toBe(Date.now());
  });

  it.each([
    ["who left the ride", { type: "position_removed", userId: "pau" } as const],
    ["whom a snapshot lacks", buildPositionFrame({ jordi: 100 }, { isSnapshot: true })],
  ])("forgets a rider %s", async (_, frame) => {
    const { transport, getRiders } = await joinRide();
    transport.emitFrame(buildPositionFrame({ jordi: 100, pau: 200 }));

    transport.emitFrame(frame);

    expect([...(getRiders()?.keys() ?? [])]).toEqual(["jordi"]);
  });
});

describe("speech", () => {
  it("announces a turn", async () => {
    const { location, speech } = await joinRide();

    location.emitFixes([buildRidingFix(4600)]);

    expect(speech.speakText.mock.calls).toEqual([["In 400 metres: Turn right onto BV-2041"]]);
  });

  it("announces a gap once", async () => {
    const { transport, speech } = await joinRide();
    transport.emitFrame(buildPositionFrame({ jordi: 200, pau: 100 }));
    await jest.advanceTimersByTimeAsync(1000);

    transport.emitFrame(buildPositionFrame({ jordi: 2500, pau: 100 }));
    await jest.advanceTimersByTimeAsync(5000);

    expect(speech.speakText.mock.calls).toEqual([["Pau has fallen behind"]]);
  });

  it("announces a signal that was sent while this phone was offline", async () => {
    const { network, speech, storedMessages, restoreNetwork } = await joinRide();
    network.setAvailable(false);
    storedMessages.push(buildSignal("Pau", "need_help"));

    await restoreNetwork();

    expect(speech.speakText.mock.calls).toEqual([["Pau needs help"]]);
  });

  it("fetches missed signals again at the next heartbeat after a failure", async () => {
    const { api, network, speech, transport, restoreNetwork } = await joinRide();
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    const page = buildPage([buildSignal("Pau", "need_help")]);
    network.setAvailable(false);
    api.onGet("/tours/garraf/messages").reply(503);
    await restoreNetwork();
    api.onGet("/tours/garraf/messages").reply(200, page);

    transport.emitFrame({ type: "pong", serverTime: Date.now() });
    await jest.advanceTimersByTimeAsync(0);

    expect(speech.speakText.mock.calls).toEqual([["Pau needs help"]]);
  });

  it("does not repeat a signal after reconnecting", async () => {
    const { network, speech, storedMessages, transport, restoreNetwork } = await joinRide();
    const message = buildSignal("Pau", "need_fuel");
    storedMessages.push(message);
    transport.emitFrame({ type: "chat", message });
    network.setAvailable(false);

    await restoreNetwork();

    expect(speech.speakText).toHaveBeenCalledTimes(1);
  });

  it("says nothing when it is switched off", async () => {
    const { account, location, speech, transport } = await joinRide();
    account.device.preferences.setState({ isSpeechEnabled: false });

    location.emitFixes([buildRidingFix(4600)]);
    transport.emitFrame({ type: "chat", message: buildSignal("Pau", "need_fuel") });

    expect(speech.speakText).not.toHaveBeenCalled();
  });
});

describe("stopping", () => {
  it.each<[string, (ride: JoinedRide) => unknown]>([
    ["the rider leaves", ({ session }) => session.leaveRide()],
    [
      "the ride ends",
      ({ transport }) => transport.emitFrame({ type: "tour_status", status: "finished" }),
    ],
    ["the ride has ended while offline", ({ transport }) => transport.acceptConnection("finished")],
    ["the rider is removed", ({ transport }) => transport.dropConnection(4404)],
    ["the rider signs out", ({ account }) => account.close("signedOut")],
    ["the session expires", ({ account }) => account.close("expired")],
  ])("releases location, voice and the socket when %s", async (_, stopRide) => {
    const ride = await joinRide();

    await stopRide(ride);
    await jest.advanceTimersByTimeAsync(0);

    expect({
      trackingMode: ride.location.mode,
      voiceStatus: getVoiceChat(ride.account).store.getState().status,
      isConnected: ride.transport.isConnected,
    }).toEqual({ trackingMode: "off", voiceStatus: "off", isConnected: false });
  });

  it("tells the server about an offline departure once it has reconnected", async () => {
    const { network, session, transport, restoreNetwork } = await joinRide();
    network.setAvailable(false);
    session.leaveRide();

    await restoreNetwork();

    expect(transport.listSentFrames("leave_ride")).toHaveLength(1);
  });
});
