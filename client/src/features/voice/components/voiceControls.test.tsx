import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import Toast from "react-native-toast-message";

import type { AppServices } from "../../../services/appServices";
import { SignedInContext } from "../../../services/useAccount";
import { ServicesContext } from "../../../services/useServices";
import { buildCurrentUser, buildRider } from "../../../testing/factories";
import { pressButton } from "../../../testing/userActions";
import { buildParticipant, connectVoiceRide } from "../../../testing/voiceRide";
import { MicrophoneNotices } from "./MicrophoneNotices";
import { MuteButton } from "./MuteButton";
import { RiderVoiceState } from "./RiderVoiceState";
import { VoiceStatusRow } from "./VoiceStatusRow";
import { VoiceSwitch } from "./VoiceSwitch";

const JORDI = buildRider("Jordi");

async function renderInVoice(element: ReactNode) {
  const ride = await connectVoiceRide();
  const { account } = ride;
  render(
    // No voice control uses the session, which is all that AppServices adds.
    <ServicesContext value={account.device as AppServices}>
      <SignedInContext value={{ status: "signedIn", account, user: buildCurrentUser() }}>
        {element}
        <Toast />
      </SignedInContext>
    </ServicesContext>,
  );
  const denyMicrophone = () => account.device.permissions.store.setState({ microphone: "denied" });
  return { ...ride, denyMicrophone };
}

describe("MuteButton", () => {
  it("offers to mute once the rider has unmuted", async () => {
    await renderInVoice(<MuteButton />);

    await pressButton("Unmute");

    expect(screen.getByRole("button", { name: "Mute" })).toBeOnTheScreen();
  });

  it("stops transmitting when the rider mutes", async () => {
    const { webRtc } = await renderInVoice(<MuteButton />);
    await pressButton("Unmute");

    await pressButton("Mute");

    expect(webRtc.latestConnection.microphoneSender.isTransmitting).toBe(false);
  });

  it("gives haptic feedback for a press", async () => {
    const { haptics } = await renderInVoice(<MuteButton />);

    await pressButton("Unmute");

    expect(haptics.playTap).toHaveBeenCalledTimes(1);
  });

  it("explains a microphone that cannot be opened", async () => {
    const { webRtc } = await renderInVoice(<MuteButton />);
    webRtc.openMicrophone.mockRejectedValueOnce(new Error("NotReadableError"));
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});

    await pressButton("Unmute");

    expect(screen.getByText(/Your microphone isn’t available/)).toBeOnTheScreen();
  });

  it("opens system settings when the microphone is denied", async () => {
    const { denyMicrophone, permissions } = await renderInVoice(<MuteButton />);
    act(denyMicrophone);

    await pressButton("Allow mic");

    expect(permissions.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it("is disabled while the host has muted the rider", async () => {
    const { server } = await renderInVoice(<MuteButton />);

    act(() => server.emitParticipants(buildParticipant("marta", { isMutedByHost: true })));

    expect(screen.getByRole("button", { name: "Muted" })).toBeDisabled();
  });

  it("turns voice back on", async () => {
    const { server, voiceChat } = await renderInVoice(<MuteButton />);
    act(() => voiceChat.turnOff());

    await pressButton("Join voice");

    expect(server.listOffers()).toHaveLength(2);
  });
});

describe("VoiceStatusRow", () => {
  it.each([
    ["jordi", "Jordi is speaking"],
    ["member who has just joined", "Someone is speaking"],
  ])("names the speaker %s", async (userId, expectedText) => {
    const { socketTransport } = await renderInVoice(<VoiceStatusRow members={[{ user: JORDI }]} />);

    act(() => socketTransport.emitFrame({ type: "speaking", userIds: [userId] }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("counts the riders in voice", async () => {
    const { server } = await renderInVoice(<VoiceStatusRow members={[]} />);

    act(() => server.emitParticipants(buildParticipant("marta"), buildParticipant("jordi")));

    expect(screen.getByText("2 in voice")).toBeOnTheScreen();
  });

  it("hides the count while a long name needs the room", async () => {
    const user = buildRider("Maximiliano Wolfgang");
    const { server, socketTransport } = await renderInVoice(
      <VoiceStatusRow members={[{ user }]} />,
    );
    act(() => server.emitParticipants(buildParticipant(user.id)));

    act(() => socketTransport.emitFrame({ type: "speaking", userIds: [user.id] }));

    expect(screen.queryByText("1 in voice")).toBeNull();
  });
});

describe("VoiceSwitch", () => {
  it("turns voice off without closing the ride's socket", async () => {
    const { getState, socketTransport } = await renderInVoice(<VoiceSwitch />);

    fireEvent.press(screen.getByRole("switch", { name: "Voice chat" }));

    expect(getState().status).toBe("off");
    expect(socketTransport.isConnected).toBe(true);
  });
});

describe("MicrophoneNotices", () => {
  it("explains that speaking needs the microphone", async () => {
    const { denyMicrophone } = await renderInVoice(<MicrophoneNotices />);

    act(denyMicrophone);

    expect(screen.getByText(/give Byway access to your microphone/)).toBeOnTheScreen();
  });
});

describe("RiderVoiceState", () => {
  it.each([
    ["Mute Jordi", false],
    ["Let Jordi speak", true],
  ])("lets the host press %s", async (buttonName, isMutedByHost) => {
    const { server, socketTransport } = await renderInVoice(
      <RiderVoiceState rider={JORDI} isViewerHost />,
    );
    act(() => server.emitParticipants(buildParticipant("jordi", { isMutedByHost })));

    await pressButton(buttonName);

    expect(socketTransport.listSentFrames("voice_host_mute")).toMatchObject([
      { userId: "jordi", isMuted: !isMutedByHost },
    ]);
  });

  it("shows other riders the state without a button", async () => {
    const { server } = await renderInVoice(<RiderVoiceState rider={JORDI} isViewerHost={false} />);

    act(() => server.emitParticipants(buildParticipant("jordi")));

    expect(screen.getByLabelText("Jordi is listening")).toBeOnTheScreen();
    expect(screen.queryByRole("button")).toBeNull();
  });
});
