import { buildFix } from "../../testing/factories";
import { connectVoiceRide, startVoiceRide } from "../../testing/voiceRide";

describe("connecting", () => {
  it("offers one stream to send and three to receive", async () => {
    const { webRtc } = await startVoiceRide();

    expect(webRtc.latestConnection.directions).toEqual([
      "sendonly",
      "recvonly",
      "recvonly",
      "recvonly",
    ]);
  });

  it("contacts no STUN or TURN server", async () => {
    const { webRtc } = await startVoiceRide();

    expect(webRtc.latestConnection.configuration.iceServers).toEqual([]);
  });

  it("applies only the answer to its own offer", async () => {
    const { server, socketTransport, webRtc } = await startVoiceRide();

    socketTransport.emitFrame({ type: "voice_answer", peerId: "earlier peer", sdp: "stale" });
    server.answerOffer();

    expect(webRtc.latestConnection.setRemoteDescription.mock.calls).toEqual([
      [{ type: "answer", sdp: "answer" }],
    ]);
  });

  it.each([
    [5999, 1],
    [6000, 2],
    [12_999, 2],
    [13_000, 3],
  ])("backs off without an answer: after %i ms, %i offers", async (elapsedMs, expectedCount) => {
    const { server } = await startVoiceRide();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(server.listOffers()).toHaveLength(expectedCount);
  });

  it("offers again when an answered connection never opens", async () => {
    const { server } = await startVoiceRide();
    server.answerOffer();

    await jest.advanceTimersByTimeAsync(16_000);

    expect(server.listOffers()).toHaveLength(2);
  });
});

describe("reconnecting", () => {
  it("reports a failed connection", async () => {
    const { getState, webRtc } = await connectVoiceRide();

    webRtc.latestConnection.setState("failed");

    expect(getState().status).toBe("reconnecting");
  });

  it("keeps a connection that recovers within 3 s", async () => {
    const { webRtc } = await connectVoiceRide();
    webRtc.latestConnection.setState("disconnected");
    await jest.advanceTimersByTimeAsync(2999);

    webRtc.latestConnection.setState("connected");
    await jest.advanceTimersByTimeAsync(10_000);

    expect(webRtc.listConnectionStates()).toEqual(["connected"]);
  });

  it("replaces a connection that stays disconnected", async () => {
    const { webRtc } = await connectVoiceRide();

    webRtc.latestConnection.setState("disconnected");
    await jest.advanceTimersByTimeAsync(4000);

    expect(webRtc.connections).toHaveLength(2);
  });

  it("keeps a failed connection's playback running through the retries", async () => {
    const { webRtc } = await connectVoiceRide();

    webRtc.latestConnection.setState("failed");
    await jest.advanceTimersByTimeAsync(8000);

    expect(webRtc.listConnectionStates()).toEqual(["failed", "closed", "new"]);
  });

  it("closes a failed connection once its replacement connects", async () => {
    const { webRtc } = await connectVoiceRide();
    webRtc.latestConnection.setState("failed");
    await jest.advanceTimersByTimeAsync(1000);

    webRtc.latestConnection.setState("connected");

    expect(webRtc.listConnectionStates()).toEqual(["closed", "connected"]);
  });

  it("stops transmitting on the connection that it replaces", async () => {
    const { server, voiceChat, webRtc } = await connectVoiceRide();
    await voiceChat.unmuteMicrophone();

    server.closePeer("interrupted");

    expect(webRtc.latestConnection.microphoneSender.isTransmitting).toBe(false);
  });

  it("keeps the audio while only the socket is down", async () => {
    const { getState, socketTransport } = await connectVoiceRide();

    socketTransport.dropConnection();
    await jest.advanceTimersByTimeAsync(5000);

    expect(getState().status).toBe("connected");
  });

  it("offers again as soon as the socket reopens", async () => {
    const { server, socketTransport } = await connectVoiceRide();
    socketTransport.dropConnection();
    await jest.advanceTimersByTimeAsync(1000);

    await server.acceptSocket();

    expect(server.listOffers()).toHaveLength(2);
  });

  it("stays muted after an SFU restart", async () => {
    const { server, webRtc } = await connectVoiceRide();

    server.closePeer("interrupted");
    await jest.advanceTimersByTimeAsync(1000);

    expect(webRtc.connections[1]?.microphoneSender.isTransmitting).toBe(false);
    expect(server.listOffers()[1]?.isMuted).toBe(true);
  });

  it("stays unmuted after an SFU restart", async () => {
    const { server, voiceChat, webRtc } = await connectVoiceRide();
    await voiceChat.unmuteMicrophone();

    server.closePeer("interrupted");
    await jest.advanceTimersByTimeAsync(1000);

    expect(webRtc.connections[1]?.microphoneSender).toMatchObject({
      isTransmitting: true,
      track: { id: "microphone" },
    });
    expect(server.listOffers()[1]?.isMuted).toBe(false);
  });

  it("retries after the phone fails to create a peer connection", async () => {
    const { server, webRtc } = await connectVoiceRide();
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    jest.spyOn(webRtc, "createPeerConnection").mockImplementationOnce(() => {
      throw new Error("Failed to initialize PeerConnection");
    });

    server.closePeer("interrupted");
    await jest.advanceTimersByTimeAsync(8000);

    expect(server.listOffers()).toHaveLength(2);
  });

  it("retries on a location fix while timers are paused", async () => {
    const { account, location, server, webRtc } = await connectVoiceRide();
    account.device.location.subscribe("background", () => {});
    await jest.advanceTimersByTimeAsync(0);
    server.closePeer("interrupted");

    jest.setSystemTime(Date.now() + 1000);
    location.emitFixes([buildFix()]);

    expect(webRtc.connections).toHaveLength(2);
  });

  it.each([
    ["replaced", "replaced"],
    ["invalid_offer", "unsupported"],
  ] as const)("stops after the reason %s", async (reason, expectedStatus) => {
    const { getState, server } = await connectVoiceRide();

    server.closePeer(reason);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getState().status).toBe(expectedStatus);
  });
});
