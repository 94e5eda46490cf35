import type { LucideIcon } from "lucide-react-native";
import Coffee from "lucide-react-native/icons/coffee";
import Fuel from "lucide-react-native/icons/fuel";
import Hand from "lucide-react-native/icons/hand";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import type { MessageKind } from "../../../api/generated";
import type { Coordinate } from "../../../core/geometry";

export type SignalKind = Exclude<MessageKind, "text">;

export interface Signal {
  label: string;
  /** Follows the sender's nickname. */
  description: string;
  icon: LucideIcon;
  tone: "warning" | "danger";
}

/** A signal and the coordinate that it was sent from. */
export interface LocatedSignal {
  kind: SignalKind;
  coordinate: Coordinate;
}

export const SIGNAL_KINDS: readonly SignalKind[] = [
  "need_fuel",
  "wait_for_me",
  "stopping",
  "need_help",
];

export const SIGNALS: Record<SignalKind, Signal> = {
  need_fuel: { label: "Need fuel", description: "needs fuel", icon: Fuel, tone: "warning" },
  wait_for_me: {
    label: "Wait for me",
    description: "asks you to wait",
    icon: Hand,
    tone: "warning",
  },
  stopping: { label: "Stopping", description: "is stopping", icon: Coffee, tone: "warning" },
  need_help: { label: "Need help", description: "needs help", icon: TriangleAlert, tone: "danger" },
};

/** Accompanies "Need help". */
export const EMERGENCY_NOTE = "Byway alerts only this group. It doesn’t call emergency services.";

/** For the sender of "Need help", who may get no answer from the group. */
export const SENDER_EMERGENCY_NOTE = "In an emergency, call for help yourself.";

/** "Jordi needs fuel". */
export function describeSignal(kind: SignalKind, nickname: string): string {
  return `${nickname} ${SIGNALS[kind].description}`;
}

export function isSignal<Message extends { kind: MessageKind }>(
  message: Message,
): message is Message & { kind: SignalKind } {
  return message.kind !== "text";
}
