import { mediaDevices } from "react-native-webrtc";

import { webRtc } from "./webRtc";

const mockTrack = { id: "microphone", stop: jest.fn() };
const mockStream = { getAudioTracks: () => [mockTrack], release: jest.fn() };

jest.mock("react-native-webrtc", () => ({
  mediaDevices: { getUserMedia: jest.fn(async () => mockStream) },
}));

it("captures audio without the camera", async () => {
  await webRtc.openMicrophone();

  expect(mediaDevices.getUserMedia).toHaveBeenCalledWith({ audio: true });
});

it("frees the native stream as well as stopping its track", async () => {
  const microphone = await webRtc.openMicrophone();

  microphone.release();

  expect(mockTrack.stop).toHaveBeenCalledTimes(1);
  expect(mockStream.release).toHaveBeenCalledTimes(1);
});
