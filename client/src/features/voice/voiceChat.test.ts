import { buildParticipant, connectVoiceRide } from "../../testing/voiceRide";

type VoiceRide = Awaited<ReturnType<typeof connectVoiceRide>>;

async function connectUnmuted() {
  const ride = await connectVoiceRide();
  await ride.voiceChat.unmuteMicrophone();
  return ride;
}

it("joins without opening the microphone", async () => {
  const { getState, webRtc } = await connectVoiceRide();

  expect(getState()).toMatchObject({ status: "connected", isMuted: true });
  expect(webRtc.openMicrophone).not.toHaveBeenCalled();
});

it("transmits nothing before the first unmute", async () => {
  const { webRtc } = await connectVoiceRide();

  expect(webRtc.latestConnection.microphoneSender.isTransmitting).toBe(false);
});

describe("muting", () => {
  it("stops the transmission", async () => {
    const { voiceChat, webRtc } = await connectUnmuted();

    voiceChat.muteMicrophone();

    expect(webRtc.latestConnection.microphoneSender.isTransmitting).toBe(false);
  });

  it("closes a connection whose transmission cannot be stopped", async () => {
    const { voiceChat, webRtc } = await connectUnmuted();
    webRtc.latestConnection.microphoneSender.setParameters.mockRejectedValue(new Error("Failed"));
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});

    voiceChat.muteMicrophone();
    await jest.advanceTimersByTimeAsync(0);

    expect(webRtc.latestConnection.connectionState).toBe("closed");
  });

  it("detaches and releases the microphone", async () => {
    const { voiceChat, webRtc } = await connectUnmuted();

    voiceChat.muteMicrophone();

    expect(webRtc.latestConnection.microphoneSender.track).toBeNull();
    expect(webRtc.openMicrophoneCount).toBe(0);
  });

  it("tells the other riders about each change", async () => {
    const { socketTransport, voiceChat } = await connectUnmuted();

    voiceChat.muteMicrophone();

    expect(socketTransport.listSentFrames("voice_mute")).toMatchObject([
      { isMuted: false },
      { isMuted: true },
    ]);
  });

  it("leaves the microphone off after the host lifts a mute", async () => {
    const { getState, server } = await connectUnmuted();

    server.emitParticipants(buildParticipant("marta", { isMutedByHost: true }));
    server.emitParticipants(buildParticipant("marta", { isMutedByHost: false }));

    expect(getState()).toMatchObject({ isMuted: true, isMutedByHost: false });
  });

  it("remembers the host's mute while the SFU does not list the rider", async () => {
    const { getState, server } = await connectVoiceRide();
    server.emitParticipants(buildParticipant("marta", { isMutedByHost: true }));

    server.emitParticipants(buildParticipant("jordi"));

    expect(getState().isMutedByHost).toBe(true);
  });
});

describe("unmuting", () => {
  it("transmits the microphone's track", async () => {
    const { webRtc } = await connectUnmuted();

    expect(webRtc.latestConnection.microphoneSender).toMatchObject({
      isTransmitting: true,
      track: { id: "microphone" },
    });
  });

  it("reports a reconnection when the SFU cannot be told", async () => {
    const { getState, socketTransport, voiceChat } = await connectVoiceRide();
    socketTransport.dropConnection();

    await voiceChat.unmuteMicrophone();

    expect(getState().status).toBe("reconnecting");
  });

  it("extends the audio session to the microphone", async () => {
    const { audioSession } = await connectUnmuted();

    expect(audioSession.enableMicrophone).toHaveBeenCalledTimes(1);
  });

  it("opens no microphone when the rider refuses the permission", async () => {
    const { account, permissions, voiceChat, webRtc } = await connectVoiceRide();
    account.device.permissions.store.setState({ microphone: "undetermined" });
    permissions.dialogAnswer = "denied";

    await voiceChat.unmuteMicrophone();

    expect(webRtc.openMicrophone).not.toHaveBeenCalled();
  });

  it("holds one microphone after a double tap", async () => {
    const { voiceChat, webRtc } = await connectVoiceRide();

    await Promise.all([voiceChat.unmuteMicrophone(), voiceChat.unmuteMicrophone()]);

    expect(webRtc.openMicrophoneCount).toBe(1);
  });

  it("releases a microphone that opens after the rider has left", async () => {
    const { audioSession, voiceChat, webRtc } = await connectVoiceRide();
    audioSession.enableMicrophone.mockImplementationOnce(async () => voiceChat.leaveRide());

    await voiceChat.unmuteMicrophone();

    expect(webRtc.openMicrophoneCount).toBe(0);
  });
});

describe("the audio session", () => {
  it("outlasts a reconnection", async () => {
    const { audioSession, server } = await connectVoiceRide();

    server.closePeer("interrupted");
    await jest.advanceTimersByTimeAsync(1000);

    expect(audioSession.start).toHaveBeenCalledTimes(1);
    expect(audioSession.stop).not.toHaveBeenCalled();
  });

  it("leaves the screen on when only voice is turned off", async () => {
    const { audioSession, voiceChat } = await connectVoiceRide();

    voiceChat.turnOff();

    expect(audioSession.stop).toHaveBeenCalledWith({ keepsScreenOn: true });
  });
});

it.each([
  ["turning voice off", ({ voiceChat }: VoiceRide) => voiceChat.turnOff()],
  ["leaving the ride", ({ voiceChat }: VoiceRide) => voiceChat.leaveRide()],
  ["signing out", ({ account }: VoiceRide) => account.close("signedOut")],
  ["joining on another phone", ({ server }: VoiceRide) => server.closePeer("replaced")],
])("releases the connection, microphone and audio session after %s", async (_name, endVoice) => {
  const ride = await connectUnmuted();

  await endVoice(ride);

  expect(ride.webRtc.latestConnection.connectionState).toBe("closed");
  expect(ride.webRtc.openMicrophoneCount).toBe(0);
  expect(ride.audioSession.stop).toHaveBeenCalledTimes(1);
});

it("closes every peer connection when the rider leaves during a reconnection", async () => {
  const { server, voiceChat, webRtc } = await connectVoiceRide();
  server.closePeer("interrupted");
  await jest.advanceTimersByTimeAsync(1000);

  voiceChat.leaveRide();

  expect(webRtc.listConnectionStates()).toEqual(["closed", "closed"]);
});

it("tells the SFU when voice is turned off", async () => {
  const { socketTransport, voiceChat } = await connectVoiceRide();

  voiceChat.turnOff();

  expect(socketTransport.listSentFrames("voice_leave")).toHaveLength(1);
});

it("stays off when the socket reconnects", async () => {
  const { getState, server, socketTransport, voiceChat } = await connectVoiceRide();
  voiceChat.turnOff();
  socketTransport.dropConnection();
  await jest.advanceTimersByTimeAsync(1000);

  await server.acceptSocket();

  expect(getState().status).toBe("off");
});

it("shows no speaker while the rider cannot hear them", async () => {
  const { getState, server, socketTransport } = await connectVoiceRide();
  socketTransport.emitFrame({ type: "speaking", userIds: ["jordi"] });

  server.closePeer("interrupted");

  expect(getState().speakerIds).toEqual([]);
});
