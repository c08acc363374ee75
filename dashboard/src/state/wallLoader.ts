import { createSerialQueue, ResponseError, ServerConnection } from "@wrenhouse/client";
import {
  floorToMinute,
  PAIRING_PENDING_CODE,
  toInstant,
  type DashboardView,
  type Pairing,
} from "@wrenhouse/domain";
import type { Device } from "../device";
import type { PairedState, WallState } from "./wallState";
import { WallStorage } from "./wallStorage";

/** Works out what the screen shows, from its storage or from the server. It does not use React. */
export class WallLoader {
  private readonly storage: WallStorage;
  // Overlapping loads could start two pairings, or store a view after the screen was removed.
  private readonly runInOrder = createSerialQueue();

  constructor(private readonly device: Device) {
    this.storage = new WallStorage(device);
  }

  async readStoredState(): Promise<PairedState | null> {
    const [pairing, cachedView] = await Promise.all([this.storage.readPairing(), this.storage.readView()]);
    return (
      pairing && cachedView && { ...cachedView, status: "paired", token: pairing.token, clockOffsetMs: 0 }
    );
  }

  /** Rejects when the server gives no definite answer, so that the previous state stays on screen. */
  fetchState(): Promise<WallState> {
    return this.runInOrder(async () => {
      const pairing = await this.storage.readPairing();
      if (!pairing) return this.startPairing();
      try {
        return await this.fetchView(pairing.token);
      } catch (error) {
        if (!(error instanceof ResponseError) || error.status !== 401) throw error;
        if (error.code === PAIRING_PENDING_CODE) return { status: "unpaired", code: pairing.code };
        return this.restartPairing();
      }
    });
  }

  private async fetchView(token: string): Promise<PairedState> {
    const connection = new ServerConnection({ ...this.device, token });
    const view = await connection.get<DashboardView>("/dashboards/view");
    const cachedView = { view, updatedAt: toInstant(floorToMinute(connection.getServerTime())) };
    // A full storage must not keep the new view off the screen.
    await this.storage.writeView(cachedView).catch(() => undefined);
    return {
      ...cachedView,
      status: "paired",
      token,
      clockOffsetMs: connection.store.getState().clockOffsetMs,
    };
  }

  private async startPairing(): Promise<WallState> {
    const pairing = await new ServerConnection(this.device).post<Pairing>("/dashboards/pairing");
    await this.storage.writePairing(pairing);
    return { status: "unpaired", code: pairing.code };
  }

  /** For an expired code or a removed screen. It never rejects, because the family's view must leave the screen. */
  private async restartPairing(): Promise<WallState> {
    try {
      await this.storage.clear();
      return await this.startPairing();
    } catch {
      return { status: "unpaired", code: null };
    }
  }
}
