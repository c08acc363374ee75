import type { Pairing } from "@wrenhouse/domain";
import type { Device } from "../device";
import type { CachedView } from "./wallState";

const PAIRING_KEY = "wrenhouse.wall.pairing";
const VIEW_KEY = "wrenhouse.wall.view";
/** A view stored in another format is ignored. Change it whenever DashboardView changes. */
const VIEW_FORMAT = 1;

/** What a wall screen keeps over a power cut: its token and its last view. */
export class WallStorage {
  private storedViewJson: string | undefined;

  constructor(private readonly device: Device) {}

  async readPairing(): Promise<Pairing | null> {
    return JSON.parse((await this.device.secretStorage.get(PAIRING_KEY)) ?? "null") as Pairing | null;
  }

  writePairing(pairing: Pairing): Promise<void> {
    return this.device.secretStorage.set(PAIRING_KEY, JSON.stringify(pairing));
  }

  async readView(): Promise<CachedView | null> {
    const json = (await this.device.cacheStorage.getItem(VIEW_KEY)) ?? "null";
    const storedView = JSON.parse(json) as (CachedView & { format: number }) | null;
    return storedView?.format === VIEW_FORMAT ? storedView : null;
  }

  /** Skips a write that would change nothing, to spare the flash storage of a device that polls all day. */
  async writeView(cachedView: CachedView): Promise<void> {
    const json = JSON.stringify({ ...cachedView, format: VIEW_FORMAT });
    if (json === this.storedViewJson) return;
    await this.device.cacheStorage.setItem(VIEW_KEY, json);
    this.storedViewJson = json;
  }

  async clear(): Promise<void> {
    this.storedViewJson = undefined;
    await this.device.cacheStorage.removeItem(VIEW_KEY);
    await this.device.secretStorage.remove(PAIRING_KEY);
  }
}
