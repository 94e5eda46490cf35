import type { TourStatus } from "../../api/generated";
import {
  getCurrentUserOptions,
  getTourOptions,
} from "../../api/generated/@tanstack/react-query.gen";
import { invalidateTags } from "../../api/queryClient";
import { type Account, defineAccountService } from "../../services/account";
import { invalidateTour } from "../tours/queries";
import { TourSocket } from "./tourSocket";

export interface TourSocketHandle {
  socket: TourSocket;
  /** The socket closes when its last handle is released. */
  release: () => void;
}

interface PoolEntry {
  socket: TourSocket;
  handles: Set<TourSocketHandle>;
}

/** Shares one socket per tour between the ride, the chat and Tour Detail. */
class TourSocketPool {
  private readonly entryByTourId = new Map<string, PoolEntry>();

  constructor(private readonly account: Account) {
    const { adapters, connectivity, location } = account.device;
    account.onClose(
      adapters.network.subscribe((isAvailable) => this.handleNetworkChange(isAvailable)),
    );
    account.onClose(connectivity.onReconnect(() => this.handleNetworkChange(true)));
    account.onClose(
      location.subscribe("off", () => this.forEachSocket((socket) => socket.runOverdueTimer())),
    );
    account.onClose(() => this.forEachSocket((socket) => socket.close()));
  }

  acquireSocket(tourId: string): TourSocketHandle {
    const entry = this.entryByTourId.get(tourId) ?? this.createEntry(tourId);
    const handle: TourSocketHandle = {
      socket: entry.socket,
      release: () => {
        const wasHeld = entry.handles.delete(handle);
        if (!wasHeld || entry.handles.size > 0) return;
        this.entryByTourId.delete(tourId);
        entry.socket.close();
      },
    };
    entry.handles.add(handle);
    entry.socket.open();
    return handle;
  }

  private createEntry(tourId: string): PoolEntry {
    const { apiUrl, socketTransport } = this.account.device.adapters;
    const url = `${apiUrl.replace(/^http/, "ws")}/tours/${tourId}/socket`;
    const socket = new TourSocket(socketTransport, url, this.account.token);

    socket.subscribe((frame) => {
      if (frame.type === "tour_status") this.handleTourStatus(tourId, frame.status);
      if (frame.type === "members_changed") this.refreshTour(tourId);
    });
    socket.store.subscribe(({ status }, previousState) => {
      const mayHaveMissedFrames = status === "open" && previousState.status === "reconnecting";
      if (mayHaveMissedFrames) this.refreshTour(tourId);
      if (status === "refused") {
        this.refreshAllTours();
        this.verifySession();
      }
    });

    const entry = { socket, handles: new Set<TourSocketHandle>() };
    this.entryByTourId.set(tourId, entry);
    return entry;
  }

  private handleTourStatus(tourId: string, status: TourStatus): void {
    const { queryKey } = getTourOptions({ path: { tour_id: tourId } });
    this.account.queryClient.setQueryData(queryKey, (tour) => tour && { ...tour, status });
    this.refreshAllTours();
  }

  /** Joins and reconnections are frequent during a ride, and riders pay for the data. */
  private refreshTour(tourId: string): void {
    void invalidateTour(this.account.queryClient, tourId);
  }

  private refreshAllTours(): void {
    void invalidateTags(this.account.queryClient, "tours");
  }

  /** If the session has ended, this request's 401 signs the rider out. */
  private verifySession(): void {
    void this.account.queryClient.prefetchQuery({ ...getCurrentUserOptions(), staleTime: 0 });
  }

  private handleNetworkChange(isNetworkAvailable: boolean): void {
    this.forEachSocket((socket) =>
      isNetworkAvailable ? socket.handleNetworkAvailable() : socket.handleNetworkLost(),
    );
  }

  private forEachSocket(action: (socket: TourSocket) => void): void {
    for (const { socket } of this.entryByTourId.values()) action(socket);
  }
}

export const getTourSocketPool = defineAccountService((account) => new TourSocketPool(account));
