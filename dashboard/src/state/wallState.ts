import type { DashboardView } from "@wrenhouse/domain";

export interface CachedView {
  view: DashboardView;
  /** The minute, by the server's clock, in which the server last sent `view`. */
  updatedAt: string;
}

export interface PairedState extends CachedView {
  status: "paired";
  token: string;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

interface UnpairedState {
  status: "unpaired";
  /** Null when the server could not be asked for one. */
  code: string | null;
}

export type WallState = PairedState | UnpairedState;
