import { useStore } from "zustand";

import { useAccount } from "../../../services/useAccount";
import { getRecorder } from "../accountRecorder";
import type { Recorder, RecorderState } from "../recorder";

export function useRecorder(): Recorder {
  return getRecorder(useAccount());
}

export function useRecorderState<Value>(selector: (state: RecorderState) => Value): Value {
  return useStore(useRecorder().store, selector);
}
