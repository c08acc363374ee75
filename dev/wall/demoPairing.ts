import type { Device } from "@wrenhouse/dashboard/src/device";

/**
 * Pairs a wall that starts unpaired with the demo family. A wall that is removed while it is open shows its code,
 * so that pairing can be tried by hand.
 */
export function addDemoPairing(transport: Device["transport"], toolsUrl: string): Device["transport"] {
  let wasPaired = false;
  return async (request) => {
    const response = await transport(request);
    if (request.path === "/dashboards/view" && response.status === 200) wasPaired = true;
    if (request.path === "/dashboards/pairing" && !wasPaired) {
      const { code } = response.body as { code: string };
      await fetch(`${toolsUrl}/walls/${code}`, { method: "POST" });
    }
    return response;
  };
}
