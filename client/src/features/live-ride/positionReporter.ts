import type { TourSocket } from "../realtime/tourSocket";
import { buildReportFrame, isReportDue } from "./core/positionReports";
import type { RiderPosition } from "./core/riders";

/** Sends this rider's position. Fixes drive it, since timers pause in the background. */
export class PositionReporter {
  private lastReported: RiderPosition | null = null;

  constructor(private readonly socket: TourSocket) {}

  reportIfDue(position: RiderPosition): void {
    if (isReportDue(position, this.lastReported)) this.reportPosition(position);
  }

  reportPosition(position: RiderPosition): void {
    const frame = buildReportFrame(position, this.socket.convertToServerTime(position.ts));
    if (this.socket.send(frame)) this.lastReported = position;
  }
}
