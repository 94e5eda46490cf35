import { logError } from "../../core/logging";
import { type Account, defineAccountService } from "../../services/account";
import { getCourseSync } from "../courses/courseSync";
import { getLocalCourses, getTrackStorage } from "../courses/localCourses";
import { Recorder } from "./recorder";
import { RecordingStorage } from "./recordingStorage";

export const getRecorder = defineAccountService(
  (account) =>
    new Recorder({
      storage: new RecordingStorage(account.storage, getTrackStorage(account)),
      localCourses: getLocalCourses(account),
      location: account.device.location,
      createUuid: account.device.adapters.createUuid,
      onCourseSaved: () => getCourseSync(account).requestSync(),
    }),
);

export async function startRecorder(account: Account): Promise<void> {
  const recorder = getRecorder(account);
  await recorder.restoreRecording().catch((error: unknown) => logError("restoreRecording", error));
  account.onClose((reason) => {
    if (reason === "deleted") recorder.discardRecording();
    else recorder.pauseRecording();
  });
}
