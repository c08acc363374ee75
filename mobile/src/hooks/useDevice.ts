import { createContext } from "react";
import type { Device } from "../device";
import { useRequiredContext } from "./useRequiredContext";

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, "DeviceContext");
}
